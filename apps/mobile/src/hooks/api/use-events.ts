import { useQuery } from '@tanstack/react-query'
import type { Area, Sent, Volunteer, VolunteerEvent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { replaceInLists } from '../../lib/queries/cache'
import { findListedEvent, storeEvent } from '../../lib/queries/event-cache'
import { keys } from '../../lib/queries/keys'
import { enqueue, useQueued } from '../use-outbox'
import { useAction } from './use-action'
import { confidential } from './use-moderation'
import { usePagedQuery } from './use-paged-query'

/** Spots go quickly, so a list is fetched again whenever it is opened. */
const fresh = { staleTime: 0 }

export const useNearbyEvents = (area: Area) =>
  usePagedQuery(keys.events.list(area), cursor => api.listEvents({ ...area, cursor }), fresh)

export const useMyEvents = (scope: 'upcoming' | 'past') =>
  usePagedQuery(keys.events.list(scope), cursor => api.listMyEvents({ scope, cursor }), fresh)

export const useAllEvents = () =>
  usePagedQuery(keys.events.list('all'), cursor => api.listAllEvents({ cursor }), fresh)

/** Opens at once from any list that holds the event. */
export const useEvent = (id: string) =>
  useQuery({
    queryKey: keys.events.detail(id),
    queryFn: () => api.getEvent({ id }),
    initialData: () => findListedEvent(id),
    ...fresh,
  })

/** The server decides who gets a spot, so until it has, joining or leaving is only waiting. */
export function useJoin({ id, title, joined }: VolunteerEvent) {
  const wish = useQueued('join', join => join.id === id).at(-1)?.payload
  const wantsSpot = wish?.isOn ?? joined
  return {
    wantsSpot,
    isWaiting: wantsSpot !== joined,
    toggle: () => enqueue('join', { id, title, isOn: !wantsSpot }),
  }
}

export function useSaveEvent(isNew: boolean) {
  const { t } = useTranslation()
  return useAction(
    async (event: Sent<'editEvent'>) => {
      storeEvent(await (isNew ? api.createEvent(event) : api.editEvent(event)))
    },
    { done: t('eventEditor.saved') }
  )
}

export const useCancelEvent = (id: string) =>
  useAction(async (reason: string) => storeEvent(await api.cancelEvent({ id, reason })))

export const useRoster = (id: string) =>
  usePagedQuery(keys.events.roster(id), cursor => api.listRoster({ id, cursor }), confidential)

export const useMarkAttendance = (id: string, volunteer: Volunteer) =>
  useAction(async (attended: boolean) => {
    await api.markAttendance({ id, memberId: volunteer.id, attended })
    const marked: Volunteer = { ...volunteer, attended }
    replaceInLists(keys.events.roster(id), marked)
  })
