import { useEffect } from 'react'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { useAccount } from '../../store/session'
import { useHeldConversations, type ListedConversation } from './use-conversations'
import { usePagedQuery, type PagedQuery } from './use-paged-query'

const CONVERSATIONS_AT_A_TIME = 5

/** The server says which conversations are about a listing, and the chat keeps each up to date. */
export function useListingConversations(listingId: string): PagedQuery<ListedConversation> {
  const { chat, socket } = useAccount()
  const members = usePagedQuery(
    keys.listings.talkers(listingId),
    async cursor => {
      const page = await api.listConversations({
        listingId,
        cursor,
        limit: CONVERSATIONS_AT_A_TIME,
      })
      for (const conversation of page.items) chat.store.adopt(conversation)
      return { ...page, items: page.items.map(({ member }) => ({ id: member.id })) }
    },
    { staleTime: 0 }
  )

  useEffect(
    () =>
      socket.on('message:new', ({ listing }) => {
        if (listing?.id === listingId) void invalidate(keys.listings.talkers(listingId))
      }),
    [socket, listingId]
  )

  // They stand under their listing, so no row needs to name it.
  const items = useHeldConversations()
    .filter(({ member }) => members.items.some(({ id }) => id === member.id))
    .map(conversation => ({ ...conversation, topic: null }))

  // Whenever the chat catches up, it lets go of the read conversations beyond its first page.
  const lacksSome = items.length < members.items.length
  useEffect(() => {
    if (lacksSome) void invalidate(keys.listings.talkers(listingId))
  }, [lacksSome, listingId])

  return { ...members, items }
}
