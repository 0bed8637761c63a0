import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import type { FollowSide } from '../../hooks/api/use-members'
import { useFormat } from '../../hooks/use-format'
import { Bone } from '../ui/Skeleton'
import { Text } from '../ui/Text'

const routes = { followers: 'Followers', following: 'Following' } as const

export function FollowCount({ id, side, count }: { id: string; side: FollowSide; count?: number }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(routes[side], { id })}
      className="flex-1 items-center rounded-control bg-tint p-2 active:opacity-60"
    >
      {count === undefined ? (
        <Bone className="my-1 h-4 w-8 rounded-tag" />
      ) : (
        <Text variant="header">{format.number(count)}</Text>
      )}
      <Text variant="small" color="muted">
        {t(`profile.${side}.counted`, { count: count ?? 0 })}
      </Text>
    </Pressable>
  )
}
