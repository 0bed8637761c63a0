import type { MemberProfile } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useFollow } from '../../hooks/api/use-follow'
import { refreshingAlso } from '../../hooks/api/use-paged-query'
import { useMemberPosts } from '../../hooks/api/use-posts'
import { withFollow } from '../../lib/queries/member-cache'
import { PostList } from '../posts/PostList'
import { EmptyState } from '../ui/EmptyState'
import { MemberActions } from './MemberActions'
import { ProfileHeader } from './ProfileHeader'

interface Props {
  profile: MemberProfile
  onRefresh: () => Promise<unknown>
}

export function OtherProfile({ profile, onRefresh }: Props) {
  const { t } = useTranslation()
  const posts = useMemberPosts(profile.id)
  const follow = useFollow(profile, profile.followed)
  const member = withFollow(profile, follow.isFollowing)

  return (
    <PostList
      list={refreshingAlso(posts, { refetch: onRefresh })}
      header={
        <ProfileHeader
          member={member}
          actions={<MemberActions member={member} onToggleFollow={follow.toggle} />}
        />
      }
      empty={
        <EmptyState
          scene="nap"
          title={t('feed.emptyTitle')}
          body={t('profile.noPostsBody', { name: member.displayName })}
        />
      }
    />
  )
}
