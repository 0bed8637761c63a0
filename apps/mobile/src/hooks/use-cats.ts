import { boostersDue, today } from '@whiskerhood/shared'
import { useMemo, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { latestDayFirst, type CatBook, type HealthEntry, type RecordOf } from '../lib/cats/records'
import { useAccount } from '../store/session'
import type { PagedQuery } from './api/use-paged-query'
import { everyMinute } from './use-time-ago'

const useBook = <Result>(select: (book: CatBook) => Result) =>
  useStore(useAccount().cats.book, useShallow(select))

/** It moves on at midnight, since a tab can stay mounted for days. */
export const useToday = () => useSyncExternalStore(everyMinute, today)

/** The member's cats as this phone has them, oldest first. */
export const useCats = () => useBook(book => book.cat)

export const useCat = (id: string | undefined) =>
  useBook(book => book.cat.find(cat => cat.id === id))

/** One cat's entries of one kind, the latest day first. */
export function useEntries<Kind extends HealthEntry['kind']>(catId: string, kind: Kind) {
  const ofAllCats: HealthEntry[] = useStore(useAccount().cats.book, book => book[kind])
  return useMemo(
    () => ofAllCats.filter(entry => entry.catId === catId).sort(latestDayFirst) as RecordOf<Kind>[],
    [ofAllCats, catId]
  )
}

/** The vaccines that any of the member's cats has had, the latest first: they often go together. */
export const useVaccinesGiven = () =>
  useBook(book => [...book.vaccination].sort(latestDayFirst).map(dose => dose.vaccine))

export const useBoostersDue = () =>
  boostersDue(
    useBook(book => book.vaccination),
    useToday()
  )

/** Records as `PagedList` draws them. A phone that has never synced does not claim there are none. */
export function useRecordList<Item>(items: Item[]): PagedQuery<Item> {
  const { synced, refresh } = useAccount().cats
  const { snapshot, error } = useStore(synced.store)
  const isLoaded = useCats().length > 0 || (snapshot !== null && snapshot.revision !== null)
  return {
    items,
    isLoaded,
    error: isLoaded ? null : error,
    hasMore: false,
    loadMore: refresh,
    refresh: synced.pull,
  }
}
