import type { z } from 'zod'

export const API_PREFIX = '/api/v1'

/** The least that a caller must be. */
type Access = 'guest' | 'member' | 'moderator'

export interface Endpoint {
  summary: string
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  access: Access
  /** Set on the few writes that a suspended member may still make. */
  allowSuspended?: true
  /** Fields named in `path` travel there. The rest go in the JSON body, or else the query. */
  input?: z.ZodObject
  /** The multipart field of an endpoint that takes a file in place of a JSON body. */
  fileField?: string
  /** An endpoint without one answers 204. */
  output?: z.ZodType
}

export type EndpointGroup = Record<string, Endpoint>

export const hasJsonBody = ({ method, fileField }: Endpoint) =>
  method !== 'GET' && method !== 'DELETE' && !fileField

/** Replaces each `:name` in an endpoint's path. */
export const fillPath = ({ path }: Endpoint, valueOf: (name: string) => string) =>
  path.replace(/:(\w+)/g, (_match, name: string) => valueOf(name))

export const isPathField = ({ path }: Endpoint, name: string) =>
  path.split('/').includes(`:${name}`)
