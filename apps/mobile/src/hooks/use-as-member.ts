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
