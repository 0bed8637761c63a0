import { StackActions, useNavigation } from '@react-navigation/native'
import type { Sent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../../device/device'
import { api } from '../../lib/api'
import { askForPasskey } from '../../lib/passkeys'
import { eraseSession, rememberMember, renewSession } from '../../lib/session'
import { useLanguage } from '../use-language'
import { useAction } from './use-action'

export function useEmailChange() {
  const device = useDevice()
  const language = useLanguage()
  return {
    requestCode: (email: string) => api.requestEmailChange({ email }),
    finish: async (input: Sent<'changeEmail'>) => rememberMember(await api.changeEmail(input)),

    requestSignInCode: (email: string) => api.requestCode({ email, language }),
    signInWithCode: async (input: Sent<'verifyCode'>) =>
      renewSession(device, await api.verifyCode(input)),
    /** Resolves false if the person backed out. */
    async signInWithPasskey(): Promise<boolean> {
      const credential = await askForPasskey(await api.startPasskeySignIn())
      if (credential) await renewSession(device, await api.signInWithPasskey({ credential }))
      return Boolean(credential)
    },
  }
}

export function useDeleteAccount() {
  const { t } = useTranslation()
  const device = useDevice()
  const navigation = useNavigation()

  async function deleteAccount(input: Sent<'deleteMe'>): Promise<void> {
    await api.deleteMe(input)
    await eraseSession(device)
    navigation.dispatch(StackActions.popToTop())
  }

  return useAction(deleteAccount, {
    question: {
      title: t('deleteAccount.confirmTitle'),
      body: t('deleteAccount.confirmBody'),
      confirmLabel: t('deleteAccount.confirm'),
      cancelLabel: t('deleteAccount.keep'),
      isDestructive: true,
    },
    done: t('deleteAccount.done'),
  })
}
