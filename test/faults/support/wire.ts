import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net'
import { listenOnLoopback } from '@whiskerhood/dev-server/loopback'

type Condition = 'sound' | 'silent' | 'cut'

/** A TCP relay on loopback that a test can silence, cut and mend. */
export async function layWire(target: NetConnectOpts) {
  const sockets = new Set<Socket>()
  let condition: Condition = 'sound'

  function apply(socket: Socket): void {
    if (condition === 'cut') socket.destroy()
    else if (condition === 'silent') socket.pause()
    else socket.resume()
  }

  function relay(from: Socket, to: Socket): void {
    sockets.add(from.setNoDelay())
    from.on('data', chunk => to.write(chunk)).on('error', () => undefined)
    from.on('close', () => sockets.delete(from) && to.destroySoon())
    apply(from)
  }

  const server = createServer(near => {
    const far = connect(target)
    relay(near, far)
    relay(far, near)
  })

  function set(next: Condition): void {
    condition = next
    sockets.forEach(apply)
  }

  return {
    port: await listenOnLoopback(server),
    set,
    remove() {
      set('cut')
      server.close()
    },
  }
}
