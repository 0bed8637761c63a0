import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { Sent, Session } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../../device/device'
import { api } from '../../lib/api'
import { askForPasskey } from '../../lib/passkeys'
import { keys } from '../../lib/queries/keys'
import { rememberMember, signIn, signOut } from '../../lib/session'
import { showToast } from '../../store/overlays'
import { useMember, useSession } from '../../store/session'
import { shareLanguage, useLanguage } from '../use-language'
import { useOutbox } from '../use-outbox'
import { useAction } from './use-action'

/** The ways in. Each ends by closing Sign-in and going on with what the person was doing. */
export function useSignIn() {
  const { t } = useTranslation()
  const device = useDevice()
  const navigation = useNavigation()
  const language = useLanguage()

  async function finish(session: Session): Promise<void> {
    await signIn(device, session)
    if (session.member.language !== language) shareLanguage(language)
    showToast(t('signIn.signedIn', { name: session.member.displayName }))

    const { afterSignIn } = useSession.getState()
    useSession.setState({ afterSignIn: undefined })
    if (!navigation.isFocused()) return
    navigation.goBack()
    afterSignIn?.()
  }

  return {
    requestCode: (email: string) => api.requestCode({ email, language }),
    withCode: async (input: Sent<'verifyCode'>) => finish(await api.verifyCode(input)),
    withPasskey: async () => {
      const credential = await askForPasskey(await api.startPasskeySignIn())
      if (credential) await finish(await api.signInWithPasskey({ credential }))
    },
  }
}

export function useSignOut() {
  const { t } = useTranslation()
  const device = useDevice()
  const count = useOutbox(items => items.length)
  return useAction(() => signOut(device), {
    question: {
      title: t('settings.signOutTitle'),
      body: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutBody'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    },
    done: t('settings.signedOut'),
  })
}

/** Notices a new name, role or suspension, at the start and on each return to the app. */
export function useFreshMember(): void {
  useQuery({
    queryKey: keys.me,
    async queryFn() {
      const me = await api.getMe()
      await rememberMember(me)
      return me
    },
    enabled: useMember() !== null,
    meta: { saved: 'never' },
  })
}
