import { ApiError, languages, type Language } from '@whiskerhood/shared'
import type { Request } from 'express'
import ipaddr from 'ipaddr.js'
import type { Queries } from '../db/database'
import { authenticate, type Viewer } from '../services/accounts/sessions'

/** The signed-in member, or null for a guest. A bad token is refused, never read as a guest. */
export async function viewerOf(db: Queries, request: Request): Promise<Viewer | null> {
  const { authorization } = request.headers
  if (!authorization) return null
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1]
  if (!token) throw new ApiError('unauthorized')
  return authenticate(db, token)
}

/** Names a client for rate limits. One IPv6 customer holds a whole /64, so that counts as one. */
export function clientOf({ ip = '' }: Request): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

export const languageOf = (request: Request) =>
  (request.acceptsLanguages(...languages) || 'en') as Language
