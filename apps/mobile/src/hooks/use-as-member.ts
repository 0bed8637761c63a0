import { useNavigation } from '@react-navigation/native'
import { useSession } from '../store/session'

/** Runs an action that needs an account: at once for a member, and for a guest after Sign-in. */
export function useAsMember() {
  const navigation = useNavigation()
  return (action?: () => unknown) => {
    if (useSession.getState().member) {
      action?.()
    } else {
      useSession.setState({ afterSignIn: action })
      navigation.navigate('SignIn')
    }
  }
}

/** The same for a write. A suspended member is shown why, before they put any work into it. */
export function useAsWriter() {
  const navigation = useNavigation()
  const asMember = useAsMember()
  return (action: () => unknown) =>
    asMember(() =>
      useSession.getState().member?.status === 'suspended'
        ? navigation.navigate('Suspension')
        : action()
    )
}
