import { once } from 'node:events'
import { createServer, type AddressInfo, type Server } from 'node:net'

export const LOOPBACK = '127.0.0.1'

/** Listens where only this machine can connect, and answers with the port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening')
  return (server.address() as AddressInfo).port
}

/** The preferred port if it is free, and otherwise any free one. */
export async function findPort(preferred = 0): Promise<number> {
  const probe = createServer()
  const port = await listenOnLoopback(probe, preferred).catch(() => listenOnLoopback(probe))
  await once(probe.close(), 'close')
  return port
}
