import type { MemberSummary } from '@whiskerhood/shared'
import Ban from 'lucide-react-native/icons/ban'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { forgetMember } from '../../lib/queries/member-cache'
import { queryClient } from '../../lib/queries/query-client'
import type { MenuItem } from '../../store/overlays'
import { currentAccount } from '../../store/session'
import { useAsWriter } from '../use-as-member'
import { useAction } from './use-action'
import { usePagedQuery } from './use-paged-query'

type Named = Pick<MemberSummary, 'id' | 'displayName'>

export const useBlocked = () =>
  usePagedQuery(keys.members.blocked, cursor => api.listBlocked({ cursor }), { staleTime: 0 })

async function block(id: string): Promise<void> {
  await api.blockMember({ id })
  currentAccount().chat.recheck(id)
  await forgetMember(id)
}

async function unblock(id: string): Promise<void> {
  await api.unblockMember({ id })
  currentAccount().chat.recheck(id)
  void queryClient.invalidateQueries()
}

/** It needs a connection: nobody should believe in a block that does not hold yet. */
export function useBlock({ id, displayName: name }: Named) {
  const { t } = useTranslation()
  const asWriter = useAsWriter()
  const action = useAction(block, {
    question: {
      title: t('blocks.blockTitle', { name }),
      body: t('blocks.blockBody'),
      confirmLabel: t('blocks.block'),
      isDestructive: true,
    },
    done: t('blocks.blocked', { name }),
  })
  const run = () => action.run(id)

  const menuItem = (onBlocked?: () => void): MenuItem => ({
    label: t('blocks.blockNamed', { name }),
    icon: Ban,
    isDestructive: true,
    onPress: () => asWriter(async () => (await run()) && onBlocked?.()),
  })
  return { run, menuItem }
}

export function useUnblock({ id, displayName: name }: Named) {
  const { t } = useTranslation()
  const { run, isBusy } = useAction(unblock, {
    question: {
      title: t('blocks.unblockTitle', { name }),
      body: t('blocks.unblockBody'),
      confirmLabel: t('blocks.unblock'),
    },
    done: t('blocks.unblocked', { name }),
  })
  return { run: () => run(id), isBusy }
}

/** A block hides the member's comments from the one person who could otherwise delete each. */
export function useDeleteCommentsBy({ id, displayName: name }: Named): MenuItem {
  const { t } = useTranslation()
  const { run } = useAction(() => api.deleteCommentsBy({ id }), {
    question: {
      title: t('blocks.deleteCommentsTitle', { name }),
      body: t('blocks.deleteCommentsBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    done: t('blocks.commentsDeleted', { name }),
  })
  return { label: t('blocks.deleteComments'), icon: Trash, isDestructive: true, onPress: run }
}
