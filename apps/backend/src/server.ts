import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { API_PREFIX } from '@whiskerhood/shared'
import express, { type Express } from 'express'
import helmet from 'helmet'
import { createHttpServer } from './http-server'
import { startJobs } from './jobs/runner'
import { handleErrors, refuseUnknownPath } from './middleware/error-handler'
import { logRequests } from './middleware/request-log'
import { createPageRouter } from './pages/page-router'
import type { Parts } from './parts'
import { startGateway } from './realtime/gateway'
import { createApiRouter } from './routes/api-router'
import { createAssociationRoutes } from './routes/association-routes'
import { createHealthRoutes } from './routes/health-routes'
import { createMediaRoutes } from './routes/media-routes'
import { preparePhotoFolder } from './services/photos/files'
import { SettingsError } from './settings'

const SHUTDOWN_GRACE_MS = 20_000

export interface RunningServer {
  port: number
  /** Finishes the requests and jobs in flight, then closes the database. */
  stop(): Promise<void>
}

function mountRoutes(app: Express, parts: Parts): Express {
  const isHttps = parts.settings.publicUrl.startsWith('https:')
  const directives = { upgradeInsecureRequests: isHttps ? [] : null }
  return app
    .set('trust proxy', parts.settings.trustedProxies)
    .disable('etag')
    .use(logRequests(parts.log))
    .use(helmet({ contentSecurityPolicy: { directives } }))
    .use(API_PREFIX, createApiRouter(parts), refuseUnknownPath)
    .use(createMediaRoutes(parts))
    .use(createHealthRoutes(parts))
    .use(createAssociationRoutes(parts))
    .use(createPageRouter(parts))
    .use(handleErrors(parts.log))
}

async function drain(server: Server): Promise<void> {
  // `close` ends only the connections that are idle at that moment; the rest end after a reply.
  server.prependListener('request', (_request, response) => {
    response.setHeader('connection', 'close')
  })
  const sweep = setInterval(() => server.closeIdleConnections(), 100)
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS)
  await once(server.close(), 'close')
  clearInterval(sweep)
  clearTimeout(deadline)
}

const cannot = (what: string) => (cause: unknown) => {
  throw new SettingsError(`Whiskerhood cannot ${what}: ${String(cause)}`)
}

/** Serves HTTP and sockets, and runs jobs. An entry point can hand in an `app` of its own. */
export async function startServer(parts: Parts, app = express()): Promise<RunningServer> {
  const { mediaDir, port, host } = parts.settings
  await preparePhotoFolder(mediaDir).catch(cannot('write to MEDIA_DIR'))
  const server = createHttpServer(mountRoutes(app, parts))
  const gateway = await startGateway(parts, server)
  await once(server.listen(port, host), 'listening').catch(cannot('listen on HOST and PORT'))
  const jobs = await startJobs(parts)

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drain(server), gateway.stop(), jobs.stop()])
      await parts.db.close()
    },
  }
}
