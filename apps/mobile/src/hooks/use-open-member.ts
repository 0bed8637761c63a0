import { useNavigation } from '@react-navigation/native'
import { useAsMember } from './use-as-member'

/** Opens a member's profile. A guest signs in first. */
export function useOpenMember() {
  const navigation = useNavigation()
  const asMember = useAsMember()
  return (id: string) => asMember(() => navigation.navigate('Member', { id }))
}
