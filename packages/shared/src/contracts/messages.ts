import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, optionalText, textField } from './fields'
import { listingCardSchema } from './listings'
import { pageInput, pageOf } from './paging'
import { photoSchema } from './photos'
import { explain } from './validation'

export const MAX_MESSAGE_LENGTH = 2000

/** How long a deleted message can still be reported, before it is erased. */
export const DELETED_MESSAGE_DAYS = 7

/** A message's number in its conversation, counted from 1 without gaps. 0 lies before the first. */
export const seqField = z.int32().min(0)

const seqInQuery = z.coerce.number<number>().pipe(seqField)

export const messageSchema = z
  .object({
    id: idField,
    conversationId: idField,
    seq: seqField,
    senderId: idField,
    recipientId: idField,
    text: z.string(),
    photo: photoSchema.nullable(),
    listing: listingCardSchema.nullable(),
    sentAt: instantField,
    readAt: instantField.nullable(),
    deletedAt: instantField
      .nullable()
      .meta({ description: 'A deleted message keeps its place, without its content.' }),
    hidden: z.boolean().meta({ description: 'You reported it, so its content is left out.' }),
  })
  .meta({ id: 'Message' })

export type Message = z.infer<typeof messageSchema>

export const messageEndpoints = {
  sendMessage: {
    summary: 'Send a member text, a private photo, or both. The first one starts the conversation',
    method: 'POST',
    path: '/messages',
    access: 'member',
    input: z
      .object({
        id: idField,
        recipientId: idField,
        text: optionalText(textField({ max: MAX_MESSAGE_LENGTH })),
        photoId: idField.nullish(),
        listingId: idField.nullish(),
      })
      .refine(
        ({ text, photoId }) => Boolean(text ?? photoId),
        explain({ en: 'Write something or add a photo.', es: 'Escribe algo o añade una foto.' }, [
          'text',
        ])
      ),
    output: messageSchema,
  },
  listMessages: {
    summary: 'List messages newest first or, to catch up with `after`, oldest first',
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    access: 'member',
    input: pageInput.extend({
      conversationId: idField,
      after: seqInQuery.optional(),
      before: seqInQuery.optional(),
    }),
    output: pageOf(messageSchema),
  },
  deleteMessage: {
    summary: 'Delete your message for both members',
    method: 'DELETE',
    path: '/messages/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
} satisfies EndpointGroup
