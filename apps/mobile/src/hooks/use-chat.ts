import { useNavigation } from '@react-navigation/native'
import type { MemberSummary } from '@whiskerhood/shared'
import { useStore } from 'zustand'
import type { ChatState } from '../lib/chat/chat-store'
import { topicOf } from '../lib/chat/thread'
import type { ShownCard } from '../lib/listings/card'
import { currentAccount, useAccount, useSession } from '../store/session'
import { useAsMember } from './use-as-member'
import { saveDraft } from './use-draft'

export const useChat = <Result>(select: (state: ChatState) => Result) =>
  useStore(useAccount().chat.store, select)

export const useIsTyping = (memberId: string) => useChat(({ typing }) => typing[memberId] ?? false)

export const messageDraftKey = (memberId: string) => `message/${memberId}`

export const cardDraftKey = (memberId: string) => `${messageDraftKey(memberId)}/listing`

/** Puts a listing's card on the next message, unless the two are already talking about it. */
function raiseListing(memberId: string, listing: ShownCard): void {
  const topic = topicOf(currentAccount().chat.store.threadOf(memberId))
  saveDraft(cardDraftKey(memberId), topic?.id === listing.id ? undefined : listing)
}

/** Opens the conversation with a member, begun or not. A guest signs in first. */
export function useOpenConversation() {
  const navigation = useNavigation()
  const asMember = useAsMember()
  return (member: MemberSummary, about?: ShownCard) =>
    asMember(() => {
      // A guest may turn out to be that very member.
      if (useSession.getState().member?.id === member.id) return
      if (about) raiseListing(member.id, about)
      currentAccount().chat.store.setState({ chosen: member })
      navigation.navigate('Conversation', { memberId: member.id }, { pop: true })
    })
}
