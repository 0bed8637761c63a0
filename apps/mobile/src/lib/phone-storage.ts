import AsyncStorage from '@react-native-async-storage/async-storage'
import { i18n } from '../i18n'
import { showError, showToast } from '../store/overlays'
import { openShelf, openStorage } from './storage'

const GUEST = 'guest'

/** What a guest began, and carries with them when they sign in. */
const GUEST_SHELVES = ['photos', 'drafts']

const onThisPhone = {
  store: AsyncStorage,
  onDamaged: () => showToast(i18n.t('trouble.damaged')),
}

/** For what belongs to no account. */
export const phoneShelf = <Value>() => openShelf<Value>([], onThisPhone)

/** A member's storage or, without an id, the guest's. */
export async function openAccountStorage(memberId: string | undefined, signal: AbortSignal) {
  const storage = openStorage({ ...onThisPhone, owner: memberId ?? GUEST, signal })
  if (memberId) {
    for (const name of GUEST_SHELVES) await storage.takeOver(GUEST, name).catch(showError)
  }
  return storage
}
