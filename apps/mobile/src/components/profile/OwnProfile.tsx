import { useFocusEffect, useNavigation } from '@react-navigation/native'
import type { Me } from '@whiskerhood/shared'
import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useProfile } from '../../hooks/api/use-members'
import { refreshingAlso } from '../../hooks/api/use-paged-query'
import { useMemberPosts, useWithUnsentPosts } from '../../hooks/api/use-posts'
import { PostList } from '../posts/PostList'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ProfileHeader } from './ProfileHeader'

export function OwnProfile({ member, children }: PropsWithChildren<{ member: Me }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: profile, refetch } = useProfile(member.id)
  const posts = useWithUnsentPosts(useMemberPosts(member.id))

  // A tab stays mounted, and followers arrive meanwhile.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))

  return (
    <PostList
      list={refreshingAlso(posts, { refetch })}
      header={
        <ProfileHeader
          member={{ ...member, ...profile }}
          actions={
            <Button
              variant="outline"
              icon={Pencil}
              label={t('profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        >
          {children}
        </ProfileHeader>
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
