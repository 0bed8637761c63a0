import type { Actor } from '@whiskerhood/dev-server/actors'

/** What the preview keeps in local storage once this member has signed in. */
export const storedSession = ({ token, api, ...member }: Actor) => [
  { name: 'keychain/token', value: token },
  { name: 'v1/member', value: JSON.stringify(member) },
]
