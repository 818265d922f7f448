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
