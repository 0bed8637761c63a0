import type { Me } from '@whiskerhood/shared'
import { create } from 'zustand'
import type { Account } from '../lib/account'

interface SessionState {
  /** Null only while the app starts. A guest has one too. */
  account: Account | null
  member: Me | null
  /** Set when the server refused the token, until someone signs in. */
  wasRefused: boolean
  /** What a guest was doing when Sign-in opened. */
  afterSignIn?: () => void
}

export const useSession = create<SessionState>(() => ({
  account: null,
  member: null,
  wasRefused: false,
}))

function accountOf({ account }: SessionState): Account {
  if (!account) throw new Error('The app has not started yet')
  return account
}

/** For event handlers, which may run after the account has changed. */
export const currentAccount = () => accountOf(useSession.getState())

export const useAccount = () => useSession(accountOf)

/** The signed-in member, or null for a guest. */
export const useMember = () => useSession(state => state.member)
