import { createClient } from '@whiskerhood/shared'
import { currentAccount } from '../store/session'

/** Calls the server as whoever is signed in at the moment of the call. */
export const api = createClient(request => currentAccount().transport(request))
