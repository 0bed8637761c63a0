import type { MemberSummary } from '@whiskerhood/shared'
import type { PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'
import { useOpenMember } from '../../hooks/use-open-member'
import { Avatar } from '../ui/Avatar'
import { Text } from '../ui/Text'

interface Props extends PropsWithChildren {
  member: MemberSummary
  /** Shown after their city. Empty entries are left out. */
  details?: (string | null)[]
  /** Takes the place of opening their profile. */
  onPress?: () => unknown
}

/** A member's avatar, name and city, with any children at the end of the line. */
export function MemberLine({ member, details = [], onPress, children }: Props) {
  const openMember = useOpenMember()
  const detail = [member.city, ...details].filter(Boolean).join(' · ')
  return (
    <View className="flex-row items-center gap-2.5">
      <Pressable
        role="button"
        onPress={() => (onPress ? onPress() : openMember(member.id))}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Avatar member={member} />
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {member.displayName}
          </Text>
          {detail ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {children}
    </View>
  )
}
