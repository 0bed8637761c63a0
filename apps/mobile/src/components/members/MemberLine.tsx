import type { MemberSummary } from '@whiskerhood/shared'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Avatar } from '../ui/Avatar'
import { Text } from '../ui/Text'

interface Props extends PropsWithChildren {
  member: MemberSummary
  /** Shown after their city. Empty entries are left out. */
  details?: (string | null)[]
}

/** A member's avatar, name and city, with any children at the end of the line. */
export function MemberLine({ member, details = [], children }: Props) {
  const detail = [member.city, ...details].filter(Boolean).join(' · ')
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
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
      {children}
    </View>
  )
}
