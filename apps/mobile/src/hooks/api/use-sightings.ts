import { useQuery } from '@tanstack/react-query'
import { MAX_PAGE_SIZE, type Sighting } from '@whiskerhood/shared'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { removeFromLists } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { useAccount } from '../../store/session'
import { useQueued, type QueuedWrite } from '../use-outbox'
import { useAction } from './use-action'
import { usePagedQuery, type PagedQuery } from './use-paged-query'
import { useUnsentRows } from './use-unsent-rows'

export interface ShownSighting extends Omit<Sighting, 'photos'> {
  photos: AnyPhoto[]
  /** Counts from the earliest, so that the markers trace the cat's way. */
  number: number
  queued?: QueuedWrite
}

const fromThisPhone = { received: false, place: null, phone: null, email: null }

/** A listing's sightings that the member may see, unsent ones too, latest first and kept live. */
export function useSightings(listingId: string): PagedQuery<ShownSighting> {
  const { socket } = useAccount()
  const list = usePagedQuery(
    keys.sightings.of(listingId),
    cursor => api.listSightings({ listingId, cursor, limit: MAX_PAGE_SIZE }),
    { staleTime: 0 }
  )
  const queued = useQueued('sighting', sighting => sighting.listingId === listingId)
  const unsent = useUnsentRows(queued, list.items)

  useEffect(() => {
    const refresh = () => void invalidate(keys.sightings.of(listingId))
    const stops = [
      socket.on('connect', refresh),
      socket.on('alert:new', ({ kind }) => {
        if (kind === 'sighting' || kind === 'claim') refresh()
      }),
    ]
    return () => stops.forEach(stop => stop())
  }, [socket, listingId])

  const items = useMemo(
    () =>
      [...unsent.map(sighting => ({ ...sighting, ...fromThisPhone })), ...list.items]
        .sort((a, b) => Date.parse(b.seenAt) - Date.parse(a.seenAt))
        .map((sighting, index, all) => ({ ...sighting, number: all.length - index })),
    [unsent, list.items]
  )
  return { ...list, items }
}

export const useTakesSightings = (listingId: string, enabled: boolean) =>
  useQuery({
    queryKey: keys.sightings.taken(listingId),
    queryFn: () => api.checkTakesSightings({ listingId }).then(() => true),
    enabled,
    staleTime: 0,
    meta: { saved: 'never' },
  }).isSuccess

export function useSightingActions({ id, listingId }: Pick<Sighting, 'id' | 'listingId'>) {
  const { t } = useTranslation()
  const key = keys.sightings.of(listingId)

  const removingAfter = (call: () => Promise<void>) => async () => {
    await call()
    removeFromLists(key, id)
    // A block takes the sender's other sightings too.
    void invalidate(key)
  }
  const wordsOf = (action: 'remove' | 'block') => ({
    question: {
      title: t(`sightings.${action}.title`),
      body: t(`sightings.${action}.body`),
      confirmLabel: t(`sightings.${action}.label`),
      isDestructive: true,
    },
    done: t(`sightings.${action}.done`),
  })

  return {
    remove: useAction(
      removingAfter(() => api.deleteSighting({ id })),
      wordsOf('remove')
    ).run,
    blockSender: useAction(
      removingAfter(() => api.blockSightingSender({ id })),
      wordsOf('block')
    ).run,
  }
}
