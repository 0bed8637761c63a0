import type { Input } from '@whiskerhood/shared'
import { defineWrite } from '../outbox/write'
import { addToLists } from '../queries/cache'
import { setMyReview } from '../queries/clinic-cache'
import { keys } from '../queries/keys'
import type { WriteContext } from './context'

export const createClinicWrites = ({ api }: WriteContext) => ({
  review: defineWrite<Input<'writeReview'>>({
    label: 'reviews.yours',
    text: review => review.text ?? undefined,
    lane: review => `clinic/${review.clinicId}`,
    async send(review) {
      setMyReview(review.clinicId, await api.writeReview(review))
    },
  }),

  clinicRequest: defineWrite<Input<'requestClinic'>>({
    label: 'clinicRequests.one',
    text: ({ name, address }) => `${name}\n${address}`,
    lane: () => 'clinic-requests',
    async send(request) {
      addToLists(keys.clinics.myRequests, await api.requestClinic(request), 'first')
    },
  }),
})
