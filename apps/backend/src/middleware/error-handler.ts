import { ApiError } from '@whiskerhood/shared'
import type { ErrorRequestHandler, RequestHandler, Response } from 'express'
import type { Logger } from 'pino'
import { z } from 'zod'
import { requestIdOf } from './request-log'

/** How Express and its body parser refuse a request. */
const expressRefusal = z.object({ status: z.int().min(400).max(499) })

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  switch (expressRefusal.safeParse(error).data?.status) {
    case undefined:
      return new ApiError('internal', { cause: error })
    case 404:
      return new ApiError('not_found')
    case 413:
      return new ApiError('too_large')
    default:
      return new ApiError('invalid_input', { message: 'The URL or the body is malformed.' })
  }
}

export const refuseUnknownPath: RequestHandler = () => {
  throw new ApiError('not_found', { message: 'There is nothing at this path.' })
}

const sendJson = (response: Response, error: ApiError): void =>
  void response.type('json').json(error)

export const handleErrors =
  (log: Logger, send = sendJson): ErrorRequestHandler =>
  (thrown, _request, response, _next) => {
    const error = toApiError(thrown)
    if (error.status >= 500) {
      log.error({ requestId: requestIdOf(response), err: error.cause ?? error }, error.code)
    }
    if (response.headersSent) {
      response.destroy()
      return
    }
    if (error.retryAfterSeconds) response.set('retry-after', String(error.retryAfterSeconds))
    send(response.status(error.status).set('cache-control', 'no-store'), error)
  }
