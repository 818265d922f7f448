import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { ChunkedStorage } from './ChunkedStorage'

const LONG_VALUE = `a${'𝄞'.repeat(400_000)}${'語'.repeat(700_000)}`

test('splits a long value into well-formed chunks of at most 1 MB', async () => {
  const storage = createMemoryStorage()

  await new ChunkedStorage(storage).writeValues([['key', LONG_VALUE]])

  for (const chunk of storage.values.values()) {
    expect(chunk.isWellFormed()).toBe(true)
    expect(new TextEncoder().encode(chunk).length).toBeLessThanOrEqual(1_000_000)
  }
  expect((await new ChunkedStorage(storage).readValues()).get('key')).toBe(LONG_VALUE)
})

test('a shortened value reads back correctly when the cleanup of old chunks fails', async () => {
  const storage = {
    ...createMemoryStorage(),
    removeMany: () => Promise.reject(new Error('I/O error')),
  }
  const chunkedStorage = new ChunkedStorage(storage)
  await chunkedStorage.writeValues([['key', LONG_VALUE]])

  await chunkedStorage.writeValues([['key', 'short']])

  expect(await new ChunkedStorage(storage).readValues()).toEqual(new Map([['key', 'short']]))
})
