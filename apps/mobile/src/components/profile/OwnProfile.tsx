import { useNavigation } from '@react-navigation/native'
import type { Me } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useMemberPosts, useWithUnsentPosts } from '../../hooks/api/use-posts'
import { useFormat } from '../../hooks/use-format'
import { PostBones } from '../posts/PostBones'
import { PostCard } from '../posts/PostCard'
import { Avatar } from '../ui/Avatar'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { PagedList } from '../ui/PagedList'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'

export function OwnProfile({ member }: { member: Me }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const posts = useWithUnsentPosts(useMemberPosts(member.id))

  return (
    <PagedList
      list={posts}
      renderItem={post => <PostCard post={post} />}
      bones={<PostBones />}
      header={
        <View className="gap-4 pb-2">
          <Card className="flex-row items-center gap-4 p-4">
            <Avatar member={member} size="large" />
            <View className="flex-1">
              <Text role="heading" aria-level={2} variant="title">
                {member.displayName}
              </Text>
              {member.city && <Text color="muted">{member.city}</Text>}
              <Text variant="small" color="muted">
                {t('profile.memberSince', { date: format.month(member.createdAt) })}
              </Text>
            </View>
          </Card>
          <Section title={t('profile.posts')} />
        </View>
      }
      empty={
        <EmptyState
          title={t('profile.emptyTitle')}
          body={t('profile.emptyBody')}
          action={{ label: t('posts.write'), onPress: () => navigation.navigate('Compose') }}
        />
      }
    />
  )
}
