import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { createLogger, type Logger } from '../../../src/global/services/Logger'

const loggedErrors: unknown[] = []

export function createTestLogger(): Logger {
  const logger = createLogger(createMemoryStorage())
  return {
    ...logger,
    logError(source, error) {
      loggedErrors.push(error)
      logger.logError(source, error)
    },
  }
}

/** Returns and clears the unexpected errors of all test loggers. Any that remain fail the test. */
export function takeLoggedErrors(): unknown[] {
  return loggedErrors.splice(0)
}
