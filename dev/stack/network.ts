import { once } from 'node:events'
import { type AddressInfo, connect, createServer } from 'node:net'

export const LOOPBACK_HOST = '127.0.0.1'

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST)
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

export async function isListening(port: number, host = LOOPBACK_HOST): Promise<boolean> {
  const socket = connect(port, host)
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')])
  socket.destroy()
  return status === 'fulfilled'
}
