import { ApiError, hasErrorCode, type Sent } from '@whiskerhood/shared'
import type { OutgoingMessage } from '../chat/shown-messages'
import { defineWrite } from '../outbox/write'
import { forgetMember } from '../queries/member-cache'
import type { WriteContext } from './context'

const photosIn = ({ photo }: OutgoingMessage) => (photo ? [photo] : [])

export const createMessageWrites = ({
  chat,
  photos,
  socket,
}: Pick<WriteContext, 'chat' | 'photos' | 'socket'>) => ({
  message: defineWrite<OutgoingMessage>({
    label: 'messages.one',
    text: outgoing => outgoing.text,
    lane: ({ recipient }) => `conversation/${recipient.id}`,
    async send(outgoing) {
      const { id, recipient, text, listing } = outgoing
      try {
        const { message } = await photos.withUploads(photosIn(outgoing), ([photo]) =>
          socket.ask('message:send', {
            id,
            recipientId: recipient.id,
            text,
            photoId: photo?.id,
            listingId: listing?.id,
          })
        )
        await chat.receive(message)
      } catch (error) {
        // This is the first that the phone hears of the block.
        if (hasErrorCode(error, 'blocked')) {
          chat.recheck(recipient.id)
          await forgetMember(recipient.id)
        }
        // The limit on new conversations can mean an hour, which "Waiting" would not explain.
        const isFirst = !chat.store.threadOf(recipient.id)?.messages.length
        if (isFirst && hasErrorCode(error, 'rate_limited')) {
          throw new ApiError('too_many_conversations', { cause: error })
        }
        throw error
      }
    },
    release: outgoing => photos.release(photosIn(outgoing)),
  }),

  readMark: defineWrite<Sent<'markConversationRead'>>({
    label: 'messages.readMark',
    isWish: true,
    lane: ({ conversationId }) => `read/${conversationId}`,
    async send(mark) {
      await socket.ask('message:read', mark).catch((error: unknown) => {
        // The member asked for nothing, so a refusal is no news to them.
        if (!hasErrorCode(error, 'not_found', 'suspended')) throw error
      })
    },
  }),
})
