import { randomUUID } from 'node:crypto'
import type { RequestHandler, Response } from 'express'
import type { Logger } from 'pino'

export const requestIdOf = (response: Response) => response.getHeader('x-request-id')

/** Logs the route's pattern and never the URL, which can hold a search, a place or a secret. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now()
    response.setHeader('x-request-id', randomUUID())
    response.on('close', () => {
      log.info(
        {
          requestId: requestIdOf(response),
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.headersSent ? response.statusCode : undefined,
          ms: Math.round(performance.now() - startedAt),
        },
        'request'
      )
    })
    next()
  }
