import { hasErrorCode } from '@whiskerhood/shared'
import { defineWrite } from '../outbox/write'
import { storeEvent } from '../queries/event-cache'
import { keys } from '../queries/keys'
import { invalidate } from '../queries/query-client'
import type { WriteContext } from './context'

export const createEventWrites = ({ api }: WriteContext) => ({
  join: defineWrite<{ id: string; title: string; isOn: boolean }>({
    label: 'events.one',
    text: ({ title }) => title,
    isWish: true,
    lane: ({ id }) => `event/${id}`,
    async send({ id, isOn }) {
      try {
        storeEvent(await (isOn ? api.joinEvent({ id }) : api.leaveEvent({ id })))
      } catch (error) {
        // The screen may still be showing a spot that has gone.
        if (hasErrorCode(error, 'event_full', 'event_over')) void invalidate(keys.events.all)
        throw error
      }
    },
  }),
})
