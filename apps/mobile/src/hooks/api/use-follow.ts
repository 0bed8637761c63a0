import type { MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { showToast } from '../../store/overlays'
import { useAsWriter } from '../use-as-member'
import { enqueue, useQueued } from '../use-outbox'

/** Whether one follows a member, as last wished, given what the server last said. */
export function useFollow({ id, displayName: name }: MemberSummary, onServer: boolean) {
  const { t } = useTranslation()
  const asWriter = useAsWriter()
  const isFollowing = useQueued('follow', wish => wish.id === id).at(-1)?.payload.isOn ?? onServer

  const toggle = () =>
    asWriter(async () => {
      if (!(await enqueue('follow', { id, isOn: !isFollowing }))) return
      showToast(t(isFollowing ? 'posts.unfollowed' : 'posts.followed', { name }))
    })

  return { isFollowing, toggle }
}
