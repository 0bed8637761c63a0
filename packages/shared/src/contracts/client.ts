import { API_PREFIX, fillPath, hasJsonBody, isPathField, type Endpoint } from './endpoint'
import { endpoints, type EndpointName, type Output, type Sent } from './endpoints'
import { ApiError, errorBodySchema, isErrorCode, type ErrorCode } from './errors'

interface CallOptions {
  /** The multipart body of an endpoint that takes a file. */
  form?: FormData
  /** Hears how much of the body has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void
}

export interface HttpRequest extends Pick<CallOptions, 'onProgress'> {
  method: Endpoint['method']
  /** From the server's root, with the query. */
  path: string
  headers: Record<string, string>
  body?: string | FormData
}

export interface HttpReply {
  status: number
  text: string
  retryAfter: string | null
}

/** Carries one request to the server, adding its address and the caller's token. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>

export type Client = {
  [Name in EndpointName]: (input: Sent<Name>, options?: CallOptions) => Promise<Output<Name>>
}

export function buildRequest(endpoint: Endpoint, input: object = {}): HttpRequest {
  const given = new Map<string, unknown>(Object.entries(input))
  const path = API_PREFIX + fillPath(endpoint, name => encodeURIComponent(String(given.get(name))))
  const fields = [...given].filter(
    ([name, value]) => value !== undefined && !isPathField(endpoint, name)
  )
  const { method } = endpoint
  if (hasJsonBody(endpoint)) {
    const body = JSON.stringify(Object.fromEntries(fields))
    return { method, path, headers: { 'content-type': 'application/json' }, body }
  }
  const query = fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
  return { method, path: query.length > 0 ? `${path}?${query.join('&')}` : path, headers: {} }
}

/** For a code that a newer server knows and this client does not. */
function nearestCode(status: number): ErrorCode {
  if (status === 429) return 'rate_limited'
  return status < 500 ? 'invalid_input' : 'internal'
}

function readReply({ status, text, retryAfter }: HttpReply): unknown {
  if (status === 204) return undefined
  let refusal
  try {
    const body: unknown = JSON.parse(text)
    if (status < 300) return body
    refusal = errorBodySchema.parse(body)
  } catch (cause) {
    // A proxy or a Wi-Fi sign-in page answered, so the server has refused nothing.
    throw new ApiError(status === 413 ? 'too_large' : 'unavailable', { cause })
  }
  throw new ApiError(isErrorCode(refusal.code) ? refusal.code : nearestCode(status), {
    ...refusal,
    retryAfterSeconds: Number(retryAfter) || undefined,
  })
}

/** One typed function for each endpoint. A refusal rejects with an `ApiError`. */
export function createClient(transport: Transport): Client {
  const callerOf =
    (endpoint: Endpoint) =>
    async (input?: object, { form, onProgress }: CallOptions = {}) =>
      readReply(await transport({ body: form, onProgress, ...buildRequest(endpoint, input) }))

  return Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [name, callerOf(endpoint)])
  ) as Client
}
