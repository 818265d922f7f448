import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { createPushGateway, type GatewayConnection } from '../../../src/api/createPushGateway'

/** The phone's gateway, with a background fetch that the test triggers. */
export function createTestPushGateway(connection: GatewayConnection) {
  let backgroundTask: (() => Promise<void>) | undefined
  const requestedFetchTimes: number[] = []
  const gateway = createPushGateway({
    connection,
    scheduler: {
      async startTask(task) {
        backgroundTask = task
      },
      async stopTask() {
        backgroundTask = undefined
      },
      async scheduleRun(timeMs) {
        requestedFetchTimes.push(timeMs)
      },
    },
    storage: createMemoryStorage(),
  })
  return { ...gateway, requestedFetchTimes, runBackgroundFetch: async () => backgroundTask?.() }
}
