import { useNavigation } from '@react-navigation/native'
import type { MemberSummary } from '@whiskerhood/shared'
import { useStore } from 'zustand'
import type { ChatState } from '../lib/chat/chat-store'
import { currentAccount, useAccount } from '../store/session'
import { useAsMember } from './use-as-member'

export const useChat = <Result>(select: (state: ChatState) => Result) =>
  useStore(useAccount().chat.store, select)

export const useIsTyping = (memberId: string) => useChat(({ typing }) => typing[memberId] ?? false)

/** Opens the conversation with a member, begun or not. A guest signs in first. */
export function useOpenConversation() {
  const navigation = useNavigation()
  const asMember = useAsMember()
  return (member: MemberSummary) =>
    asMember(() => {
      currentAccount().chat.store.setState({ chosen: member })
      navigation.navigate('Conversation', { memberId: member.id }, { pop: true })
    })
}
