import { ApiError, createClient, meSchema, type Me, type Session } from '@whiskerhood/shared'
import type { Device } from '../device/device'
import { i18n } from '../i18n'
import { showToast } from '../store/overlays'
import { currentAccount, useSession } from '../store/session'
import { openAccount } from './account'
import { api } from './api'
import { sendRequest } from './http'
import { phoneShelf } from './phone-storage'

const TOKEN_KEY = 'token'
const MEMBER_KEY = 'member'

const shelf = phoneShelf<Me>()
const memberOutline = meSchema.pick({ id: true, displayName: true })

/** Speaks to the server whichever account is open, or none. */
const clientOutsideAccount = ({ serverUrl }: Device, headers?: Record<string, string>) =>
  createClient(request =>
    sendRequest(serverUrl, { ...request, headers: { ...request.headers, ...headers } })
  )

async function enter(device: Device, session: Session | null, wasRefused = false): Promise<void> {
  useSession.getState().account?.close()
  const account = await openAccount(device, session, () => void leaveRefused(device))
  useSession.setState({ account, member: session?.member ?? null, wasRefused })
  account.start()
}

async function forgetSession({ secrets }: Device): Promise<void> {
  await Promise.allSettled([shelf.remove(MEMBER_KEY), secrets.remove(TOKEN_KEY)])
}

/** False unless the server says so. */
const isDeleted = (device: Device, { id }: Me) =>
  clientOutsideAccount(device)
    .checkAccount({ id })
    .then(
      ({ exists }) => !exists,
      () => false
    )

/** The account's unsent work stays on the phone for its next sign-in, if it can ever have one. */
async function leaveRefused(device: Device): Promise<void> {
  const account = currentAccount()
  const { member } = useSession.getState()
  account.close()
  await forgetSession(device)
  await enter(device, null, true)

  if (!member || !(await isDeleted(device, member))) return
  await account.erase()
  useSession.setState({ wasRefused: false })
  showToast(i18n.t('deleteAccount.done'))
}

async function readSession(device: Device): Promise<Session | null> {
  const [member, token] = await Promise.all([
    shelf.get(MEMBER_KEY, memberOutline),
    device.secrets.get(TOKEN_KEY),
  ])
  if (member && token) return { token, member }
  // The keychain outlives an uninstall, so a token alone is left over from an earlier install.
  await forgetSession(device)
  return null
}

export async function restoreSession(device: Device): Promise<void> {
  await enter(device, await readSession(device).catch(() => null))
  // No form is open yet, so only what is saved can hold a photo.
  const { drafts, outbox, photos } = currentAccount()
  await photos
    .releaseAllBut([drafts.store.getState(), outbox.store.getState()])
    .catch(() => undefined)
}

export async function signIn(device: Device, session: Session): Promise<void> {
  await device.secrets.set(TOKEN_KEY, session.token)
  await shelf.set(MEMBER_KEY, session.member)
  await enter(device, session)
}

/** Swaps the token for that of a new sign-in by the same member, and revokes the old one. */
export async function renewSession(device: Device, session: Session): Promise<void> {
  // A phone can hold the passkeys of several accounts.
  if (session.member.id !== useSession.getState().member?.id) throw new ApiError('passkey_refused')
  const headers = currentAccount().authHeaders
  await signIn(device, session)
  clientOutsideAccount(device, headers)
    .signOut()
    .catch(() => undefined)
}

/** Removes the signed-in account from the phone, and goes on as a guest. */
export async function eraseSession(device: Device): Promise<void> {
  try {
    await currentAccount().erase()
  } finally {
    // Erasing closes the account first, so even after a failure the app cannot stay in it.
    await forgetSession(device)
    await enter(device, null)
  }
}

/** Works offline too: the token then stays unrevoked, but no longer exists anywhere. */
export async function signOut(device: Device): Promise<void> {
  api.signOut().catch(() => undefined)
  await eraseSession(device)
}

/** Takes in the server's newest word on the signed-in member. */
export async function rememberMember(member: Me): Promise<void> {
  useSession.setState({ member })
  // The next start asks the server again, so a full phone loses nothing.
  await shelf.set(MEMBER_KEY, member).catch(() => undefined)
}
