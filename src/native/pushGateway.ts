import BackgroundFetch from 'react-native-background-fetch'

import {
  type BackgroundScheduler,
  createPushGateway,
  type GatewayConnection,
} from '../api/createPushGateway'
import type { PushGateway } from '../global/services/PushGateway'
import { notificationStorage } from './notificationStorage'

// The shortest interval that either platform accepts.
const FETCH_INTERVAL_MINUTES = 15

const scheduler: BackgroundScheduler = {
  async startTask(task) {
    const configuration = BackgroundFetch.configure(
      {
        enableHeadless: true,
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      (taskId) => runBackgroundTask(taskId, task),
      (taskId) => BackgroundFetch.finish(taskId),
    )
    // iOS rejects while Background App Refresh is off. The socket still delivers.
    await Promise.allSettled([configuration])
  },
  async stopTask() {
    await BackgroundFetch.stop()
  },
}

export function createNativePushGateway(connection: GatewayConnection): PushGateway {
  return createPushGateway({ connection, scheduler, storage: notificationStorage })
}

/** Android runs `task` for a background fetch that occurs while the app is not mounted. */
export function registerHeadlessFetch(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runBackgroundTask(taskId, task),
  )
}

async function runBackgroundTask(taskId: string, task: () => Promise<void>): Promise<void> {
  // The next background fetch is the retry of a failed one.
  await Promise.allSettled([task()])
  BackgroundFetch.finish(taskId)
}
