import { Platform } from 'react-native'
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

// The Android module reads `delay` as a 32-bit integer.
const MAX_DELAY_MS = 2 ** 31 - 1

const TASK_OPTIONS = {
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  startOnBoot: true,
  stopOnTerminate: false,
}

const scheduler: BackgroundScheduler = {
  async startTask(task) {
    const configuration = BackgroundFetch.configure(
      { ...TASK_OPTIONS, minimumFetchInterval: FETCH_INTERVAL_MINUTES },
      (taskId) => runBackgroundTask(taskId, task),
      (taskId) => BackgroundFetch.finish(taskId),
    )
    // iOS rejects while Background App Refresh is off. The socket still delivers.
    await Promise.allSettled([configuration])
  },
  async stopTask() {
    await BackgroundFetch.stop()
  },
  async scheduleRun(timeMs) {
    const delay = Math.max(timeMs - Date.now(), 0)
    // iOS runs such a task only at a time of its own choosing, as it does the periodic one.
    if (Platform.OS === 'android' && delay <= MAX_DELAY_MS) {
      // A running task schedules the next one, which must not replace it.
      await BackgroundFetch.scheduleTask({ ...TASK_OPTIONS, delay, taskId: `fetch.${timeMs}` })
    }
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
