import { useQuery } from '@tanstack/react-query'
import type { Sent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { keys } from '../../lib/queries/keys'
import { changePosts } from '../../lib/queries/post-cache'
import { invalidate } from '../../lib/queries/query-client'
import { rememberMember } from '../../lib/session'
import { currentAccount } from '../../store/session'
import { useAction } from './use-action'
import { usePagedQuery } from './use-paged-query'

export const useProfile = (id: string) =>
  useQuery({
    queryKey: keys.members.profile(id),
    queryFn: () => api.getMember({ id }),
    staleTime: 0,
  })

export type FollowSide = 'followers' | 'following'

export const useFollows = (id: string, side: FollowSide) =>
  usePagedQuery(
    keys.members.follows(id, side),
    cursor => api[side === 'followers' ? 'listFollowers' : 'listFollowing']({ id, cursor }),
    { staleTime: 0 }
  )

/** Without `avatar` the photo stays as it is. With null it is removed. */
type ProfileChanges = Sent<'updateMe'> & { avatar?: AnyPhoto | null }

async function saveProfile({ avatar, ...fields }: ProfileChanges): Promise<void> {
  const { photos } = currentAccount()
  const picked = avatar ? [avatar] : []
  const me = await photos.withUploads(picked, ([uploaded]) =>
    api.updateMe({ ...fields, avatarId: avatar && uploaded?.id })
  )
  const { id, displayName, city, avatarUrl } = me
  const author = { id, displayName, city, avatarUrl }
  changePosts(post => (post.author.id === id ? { ...post, author } : post))
  await Promise.all([rememberMember(me), invalidate(keys.members.all)])
  await photos.release(picked)
}

export function useSaveProfile() {
  const { t } = useTranslation()
  return useAction(saveProfile, { done: t('profile.saved') })
}
