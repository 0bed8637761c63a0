import type { MemberProfile, MemberSummary } from '@whiskerhood/shared'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useFormat } from '../../hooks/use-format'
import { viewPhotos } from '../../store/overlays'
import { Card } from '../ui/Card'
import { LinkedText } from '../ui/LinkedText'
import { Notice } from '../ui/Notice'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { FollowCount } from './FollowCount'
import { Portrait } from './Portrait'

interface Props extends PropsWithChildren {
  /** One's own card is drawn from the phone's copy of the account, before the rest has come. */
  member: MemberSummary & Partial<MemberProfile>
}

export function ProfileCard({ member, children }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const { id, displayName, city, bio, avatar, createdAt } = member
  const portrait = <Portrait member={member} photo={avatar} />

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        {avatar ? (
          <Pressable
            role="button"
            aria-label={t('profile.photoOf', { name: displayName })}
            onPress={() => viewPhotos([avatar])}
            className="active:opacity-80"
          >
            {portrait}
          </Pressable>
        ) : (
          portrait
        )}
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="title">
            {displayName}
          </Text>
          {city && <Text color="muted">{city}</Text>}
          {createdAt && (
            <Text variant="small" color="muted">
              {t('profile.memberSince', { date: format.month(createdAt) })}
            </Text>
          )}
          {member.followsYou && <Tag label={t('profile.followsYou')} className="mt-1 self-start" />}
        </View>
      </View>
      {member.status === 'suspended' && <Notice tone="danger" text={t('profile.suspended')} />}
      {member.hidden && <Notice tone="warning" text={t('profile.hidden')} />}
      {bio && <LinkedText text={bio} />}
      <View className="flex-row gap-2">
        <FollowCount id={id} side="followers" count={member.followerCount} />
        <FollowCount id={id} side="following" count={member.followingCount} />
      </View>
      {children}
    </Card>
  )
}
