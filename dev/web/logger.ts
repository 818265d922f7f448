import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createLogger, type Logger } from '../../src/global/services/Logger'

const storedLogger = createLogger(createAsyncStorage('denlight-log'))

/** Also prints each unexpected error to the console, where it fails a browser test. */
export const logger: Logger = {
  ...storedLogger,
  logError(source, error) {
    console.error(source, error)
    storedLogger.logError(source, error)
  },
}
