import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { interruptWrites } from '../../../test/support/interruptWrites'
import { AtomicStorage } from './AtomicStorage'

const LONG_VALUE = `a${'𝄞'.repeat(400_000)}${'語'.repeat(700_000)}`

test('splits a long value into well-formed chunks of at most 1 MB', async () => {
  const storage = createMemoryStorage()

  await new AtomicStorage(storage).writeValues([['key', LONG_VALUE]])

  for (const chunk of storage.values.values()) {
    expect(chunk.isWellFormed()).toBe(true)
    expect(new TextEncoder().encode(chunk).length).toBeLessThanOrEqual(1_000_000)
  }
  expect((await new AtomicStorage(storage).readValues()).get('key')).toBe(LONG_VALUE)
})

test('a shortened value reads back correctly when the cleanup of old chunks fails', async () => {
  const storage = {
    ...createMemoryStorage(),
    removeMany: () => Promise.reject(new Error('I/O error')),
  }
  const atomicStorage = new AtomicStorage(storage)
  await atomicStorage.writeValues([['key', LONG_VALUE]])

  await atomicStorage.writeValues([['key', 'short']])

  expect(await new AtomicStorage(storage).readValues()).toEqual(new Map([['key', 'short']]))
})

describe('a write of 2,500 keys', () => {
  function buildEntries(value) {
    return Array.from({ length: 2500 }, (_value, index) => [`key${index}`, value])
  }

  async function writeUntilInterrupted(callCount) {
    const storage = createMemoryStorage(new Map(buildEntries('old')))
    const atomicStorage = new AtomicStorage(interruptWrites(storage, callCount))
    const [{ status }] = await Promise.allSettled([atomicStorage.writeValues(buildEntries('new'))])
    return { status, storage }
  }

  test.each([
    [0, 'rejected', 'old'],
    [1, 'fulfilled', 'new'],
    [2, 'fulfilled', 'new'],
    [4, 'fulfilled', 'new'],
    [Infinity, 'fulfilled', 'new'],
  ])(
    'interrupted after %d calls is %s, and every value is %s',
    async (callCount, expectedStatus, expectedValue) => {
      const { status, storage } = await writeUntilInterrupted(callCount)

      expect(status).toBe(expectedStatus)
      expect([...(await new AtomicStorage(storage).readValues())]).toEqual(
        buildEntries(expectedValue),
      )
    },
  )

  test('that was interrupted does not overwrite a later write', async () => {
    const { storage } = await writeUntilInterrupted(2)
    const restartedStorage = new AtomicStorage(storage)
    await restartedStorage.readValues()

    await restartedStorage.writeValues([['key2499', 'later']])

    expect([...storage.values]).toEqual(buildEntries('new').with(2499, ['key2499', 'later']))
  })
})
