import { SocketClient } from './SocketClient'

test('a socket that closes as soon as it opens backs off', async () => {
  jest.useFakeTimers()
  const openSocket = jest.fn((_url, _token, { onClose, onOpen }) => {
    setTimeout(onOpen, 1)
    setTimeout(onClose, 2)
    return { close() {}, send() {} }
  })
  new SocketClient({ apiBaseUrl: '', openSocket, onConnectionChange() {} }).connect('token')

  await jest.advanceTimersByTimeAsync(60_000)

  expect(openSocket.mock.calls.length).toBeLessThan(10)
})

/** Connects for 100 seconds to a server that opens and responds to pings as the options say. */
async function runIdleClient({ canOpen = true, canRespond = true }) {
  jest.useFakeTimers()
  const onEvent = jest.fn()
  const openSocket = jest.fn((_url, _token, { onMessage, onOpen }) => {
    setTimeout(() => canOpen && onOpen(), 1)
    return { close() {}, send: (frame) => canRespond && frame === 'ping' && onMessage('pong') }
  })
  const client = new SocketClient({ apiBaseUrl: '', onConnectionChange() {}, onEvent, openSocket })
  client.connect('token')
  await jest.advanceTimersByTimeAsync(100_000)
  client.disconnect()
  return { connectionCount: openSocket.mock.calls.length, onEvent }
}

test('keeps an idle socket that responds to pings', async () => {
  expect((await runIdleClient({})).connectionCount).toBe(1)
})

test('does not report a pong as an event', async () => {
  expect((await runIdleClient({})).onEvent).not.toHaveBeenCalled()
})

test('replaces an open socket that does not respond to a ping', async () => {
  expect((await runIdleClient({ canRespond: false })).connectionCount).toBe(2)
})

test('replaces a socket whose handshake does not finish', async () => {
  expect((await runIdleClient({ canOpen: false })).connectionCount).toBeGreaterThan(1)
})
