import type { Review } from '@whiskerhood/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import UserRound from 'lucide-react-native/icons/user-round'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTimeAgo } from '../../hooks/use-time-ago'
import { MemberLine } from '../members/MemberLine'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { Stars } from './Stars'

interface Props extends PropsWithChildren {
  review: Pick<Review, 'author' | 'stars' | 'updatedAt'> & { text?: string | null }
  onMenu: () => void
}

export function ReviewCard({
  review: { author, stars, text, updatedAt },
  onMenu,
  children,
}: Props) {
  const { t } = useTranslation()
  const timeAgo = useTimeAgo(updatedAt)
  const name = author?.displayName ?? t('reviews.formerMember')
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={t('reviews.options', { name })}
      className="-mr-2"
      onPress={onMenu}
    />
  )

  return (
    <Card role="article" className="mb-3 gap-2 p-3.5">
      {author ? (
        <MemberLine member={author}>{menuButton}</MemberLine>
      ) : (
        <View className="flex-row items-center gap-2.5">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-track">
            <Icon of={UserRound} color="muted" />
          </View>
          <Text variant="bodyStrong" color="muted" className="flex-1">
            {name}
          </Text>
          {menuButton}
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Stars count={stars} />
        <Text variant="small" color="muted">
          {timeAgo}
        </Text>
      </View>
      {text ? <Text>{text}</Text> : null}
      {children}
    </Card>
  )
}
