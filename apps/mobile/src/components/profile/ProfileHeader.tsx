import type { MemberProfile, MemberSummary } from '@whiskerhood/shared'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EarnedBadges } from '../badges/EarnedBadges'
import { PublicCats } from '../cats/PublicCats'
import { Section } from '../ui/Section'
import { ProfileCard } from './ProfileCard'

interface Props extends PropsWithChildren {
  member: MemberSummary & Partial<MemberProfile>
  actions: ReactNode
}

/** All of a profile that stands above its posts. */
export function ProfileHeader({ member, actions, children }: Props) {
  const { t } = useTranslation()
  return (
    <View className="gap-4 pb-2">
      <ProfileCard member={member}>{actions}</ProfileCard>
      <EarnedBadges memberId={member.id} />
      {children}
      <PublicCats memberId={member.id} />
      <Section title={t('profile.posts')} />
    </View>
  )
}
