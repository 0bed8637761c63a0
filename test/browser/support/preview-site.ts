import { createServer } from 'node:http'
import { fileURLToPath } from 'node:url'
import { listenOnLoopback } from '@whiskerhood/dev-server/loopback'
import express from 'express'

const root = fileURLToPath(new URL('../../../dev/preview/dist', import.meta.url))

/** Serves the static export of the preview. Passkeys need its host to be `localhost`. */
export async function servePreview() {
  const site = createServer(
    express()
      .use(express.static(root))
      .use((_request, response) => response.sendFile('index.html', { root }))
  )
  return {
    origin: `http://localhost:${await listenOnLoopback(site)}`,
    stop: () => site.close().closeAllConnections(),
  }
}
