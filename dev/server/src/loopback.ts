import { randomInt } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { createServer, type AddressInfo, type Server } from 'node:net'

export const LOOPBACK = '127.0.0.1'

/** Listens where only this machine can connect, and answers with the port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK), 'listening')
  return (server.address() as AddressInfo).port
}

/** The preferred port if it is free, and otherwise any free one. */
export async function findPort(preferred: number): Promise<number> {
  const probe = createServer()
  const port = await listenOnLoopback(probe, preferred).catch(() => listenOnLoopback(probe))
  await once(probe.close(), 'close')
  return port
}

/**
 * A port that stays free however long its server takes to start. The system hands out only higher
 * ones, and holding the UDP port of the same number keeps other callers off until this process ends.
 */
export async function reservePort(): Promise<number> {
  const port = randomInt(20_000, 32_768)
  const claim = createSocket('udp4').unref()
  const isClaimed = await once(claim.bind(port, LOOPBACK), 'listening').catch(() => false)
  if (isClaimed && (await findPort(port)) === port) return port
  claim.close()
  return reservePort()
}
