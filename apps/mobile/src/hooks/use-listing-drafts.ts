import { StackActions, useNavigation } from '@react-navigation/native'
import { today, type ListingKind } from '@whiskerhood/shared'
import { useStore } from 'zustand'
import { i18n } from '../i18n'
import {
  draftOf,
  emptyDraft,
  isWorthKeeping,
  type ListingDraft,
  type SendableListing,
} from '../lib/listings/form'
import { isLocal } from '../lib/photos/local-photos'
import { confirm } from '../store/overlays'
import { currentAccount, useAccount } from '../store/session'
import { saveDraft } from './use-draft'
import type { QueuedWrite } from './use-outbox'

const PREFIX = 'listing/'
const LITTER_KEY = 'litter'

interface Litter {
  day: string
  shared: Pick<ListingDraft, 'pin' | 'areaLabel' | 'contactMode' | 'phone'>
}

/** Cats that are put up for adoption on one day mostly share a home, and a way to reach it. */
export function noteForLittermates(listing: SendableListing): void {
  const { kind, lat, lng, areaLabel, contactMode, phone } = listing
  const shared = { pin: { lat, lng }, areaLabel, contactMode, phone }
  if (kind === 'adoption') saveDraft(LITTER_KEY, { day: today(), shared } satisfies Litter)
}

export function startingDraft(kind: ListingKind): ListingDraft {
  const litter = currentAccount().drafts.store.getState()[LITTER_KEY] as Litter | undefined
  const isLittermate = kind === 'adoption' && litter?.day === today()
  return { ...emptyDraft(kind), ...(isLittermate && litter.shared) }
}

/** There is one draft of each kind, and one more for each cat or listing that was copied from. */
export interface DraftName {
  kind: ListingKind
  copyOf?: string
}

export const draftKeyOf = ({ kind, copyOf = '' }: DraftName) => `${PREFIX}${kind}/${copyOf}`

const readListingDraft = (name: DraftName) =>
  currentAccount().drafts.store.getState()[draftKeyOf(name)] as ListingDraft | undefined

export function hasListingDraft(name: DraftName): boolean {
  const draft = readListingDraft(name)
  return draft !== undefined && isWorthKeeping(draft, startingDraft(draft.kind))
}

export function discardListingDraft(name: DraftName): void {
  void currentAccount().photos.release(readListingDraft(name)?.photos ?? [])
  saveDraft(draftKeyOf(name), undefined)
}

export async function confirmDiscardingDraft(name: DraftName): Promise<boolean> {
  const isSure = await confirm({
    title: i18n.t('listingForm.discardTitle'),
    body: i18n.t('listingForm.discardBody'),
    confirmLabel: i18n.t('common.discard'),
    isDestructive: true,
  })
  if (isSure) discardListingDraft(name)
  return isSure
}

/** The server removes a deleted listing's photos, so a draft copied from it must let go of them. */
export function dropCopiedPhotos(name: DraftName): void {
  const draft = readListingDraft(name)
  if (draft) saveDraft(draftKeyOf(name), { ...draft, photos: draft.photos.filter(isLocal) })
}

export function useListingDrafts() {
  const drafts = useStore(useAccount().drafts.store)
  return Object.entries(drafts).flatMap(([key, value]) => {
    const draft = key.startsWith(PREFIX) && (value as ListingDraft | undefined)
    if (!draft || !isWorthKeeping(draft, startingDraft(draft.kind))) return []
    return { key, draft, name: { kind: draft.kind, copyOf: key.split('/')[2] } }
  })
}

/** Opens the form on a copy of something, or on the draft that was already begun from it. */
export function useOpenCopy() {
  const navigation = useNavigation()
  return async (
    name: DraftName,
    copy: () => Partial<ListingDraft> | Promise<Partial<ListingDraft>>
  ) => {
    if (!hasListingDraft(name)) {
      discardListingDraft(name)
      saveDraft(draftKeyOf(name), { ...startingDraft(name.kind), ...(await copy()) })
    }
    navigation.navigate('ListingForm', name)
  }
}

/** Turns a listing that the server refused back into a draft, in place of the screen that shows it. */
export function useReopenRefused() {
  const navigation = useNavigation()
  return async ({ order, payload }: QueuedWrite<'listing'>) => {
    const { drafts, outbox, photos } = currentAccount()
    const name = { kind: payload.kind, copyOf: payload.id }
    const copies = await Promise.all(payload.photos.map(photo => photos.borrow(photo)))
    await drafts.save(draftKeyOf(name), { ...draftOf(payload), photos: copies })
    navigation.dispatch(StackActions.replace('ListingForm', name))
    await outbox.discard(order)
  }
}
