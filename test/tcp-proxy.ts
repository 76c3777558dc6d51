import { once } from 'node:events'
import { connect, createServer, type Socket } from 'node:net'
import { pipeline } from 'node:stream'

import { listenOnLoopback, LOOPBACK_HOST } from './loopback'

const POSTGRES_PORT = 5432

export interface TcpProxy {
  /** The target URL with the proxy's host and port. */
  url: string
  /** Drops open connections, and new ones until endOutage. */
  startOutage(): void
  /** Until endOutage, drops each connection at the moment when it sends `text`. */
  dropConnectionsOn(text: string): void
  /** Until endOutage, withholds a connection's responses after it sends `text`. */
  stallConnectionsOn(text: string): void
  endOutage(): void
  stop(): Promise<void>
}

/** Simulates outages of the service at `targetUrl` without stopping it. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl)
  const sockets = new Set<Socket>()
  let isAvailable = true
  let dropText: string | null = null
  let stallText: string | null = null

  const server = createServer(socket => {
    if (!isAvailable) return socket.destroy()
    sockets.add(socket)
    const upstream = connect(
      Number(target.port || POSTGRES_PORT),
      target.hostname
    )
    socket.on('data', chunk => {
      if (dropText && chunk.includes(dropText)) upstream.destroy()
      if (stallText && chunk.includes(stallText)) upstream.unpipe(socket)
    })
    pipeline(socket, upstream, socket, () => sockets.delete(socket))
  })
  const url = new URL(targetUrl)
  url.host = `${LOOPBACK_HOST}:${await listenOnLoopback(server)}`

  function startOutage(): void {
    isAvailable = false
    sockets.forEach(socket => socket.destroy())
  }

  return {
    url: url.href,
    startOutage,
    dropConnectionsOn(text) {
      dropText = text
    },
    stallConnectionsOn(text) {
      stallText = text
    },
    endOutage() {
      isAvailable = true
      dropText = null
      stallText = null
    },
    async stop() {
      startOutage()
      await once(server.close(), 'close')
    }
  }
}
