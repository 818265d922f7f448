import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { ApiError } from '../../api/ApiError'
import { createLogger, MAX_LOG_ENTRY_COUNT } from './Logger'

test('records the source, code, status and stack frames', async () => {
  const logger = createLogger(createMemoryStorage())

  logger.logWarning('feed', new ApiError('not_found', 'Not found.', 404))

  const [entry] = await logger.readEntries()
  expect(entry).toMatch(/WARNING feed: ApiError not_found 404\n {4}at /)
})

test('omits every line of the message', async () => {
  const logger = createLogger(createMemoryStorage())

  logger.logError('render', new SyntaxError('Unexpected "Meet Ava\n    at 12 Oak Street"'))

  expect((await logger.readEntries()).join()).not.toMatch(/Ava|Oak/)
})

test('drops the oldest entry at the limit', async () => {
  const logger = createLogger(createMemoryStorage())

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index += 1) {
    logger.logError(`task/${index}`, null)
  }

  const entries = await logger.readEntries()
  expect(entries).toHaveLength(MAX_LOG_ENTRY_COUNT)
  expect(entries[0]).toContain('task/1:')
})

test('keeps logging after a failed write', async () => {
  const storage = createMemoryStorage()
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('The disk is full.'))
  const logger = createLogger(storage)

  logger.logError('first', null)
  logger.logError('second', null)

  expect(await logger.readEntries()).toEqual([expect.stringContaining('second')])
})
