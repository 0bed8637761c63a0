import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { makePasskey } from '../../lib/passkeys'
import { addToLists, removeFromLists } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { showToast } from '../../store/overlays'
import { useAction } from './use-action'
import { usePagedQuery } from './use-paged-query'

export const usePasskeys = () =>
  usePagedQuery(keys.passkeys, cursor => api.listPasskeys({ cursor }))

export function useAddPasskey() {
  const { t } = useTranslation()
  return useAction(async () => {
    const credential = await makePasskey(await api.startAddingPasskey())
    if (!credential) return
    const name = Constants.deviceName?.slice(0, 60) || t('passkeys.thisPhone')
    addToLists(keys.passkeys, await api.addPasskey({ id: randomUUID(), name, credential }), 'first')
    showToast(t('passkeys.added'))
  })
}

export function useRemovePasskey() {
  const { t } = useTranslation()
  return useAction(
    async (id: string) => {
      await api.removePasskey({ id })
      removeFromLists(keys.passkeys, id)
    },
    {
      question: {
        title: t('passkeys.removeTitle'),
        body: t('passkeys.removeBody'),
        confirmLabel: t('passkeys.remove'),
        isDestructive: true,
      },
      done: t('passkeys.removed'),
    }
  )
}
