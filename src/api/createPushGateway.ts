import { MAX_LISTED_NOTIFICATIONS } from '../domain/limits'
import { Mutex } from '../domain/Mutex'
import type { Notification } from '../generated/api'
import type { PushGateway, PushListener } from '../global/services/PushGateway'
import type { KeyValueStorage, Services } from '../global/services/Services'
import { createHttpClient, type HttpClient } from './httpClient'
import { listNotifications } from './notifications'

const KNOWN_IDS_KEY = 'knownNotificationIds'
const MAX_KNOWN_ID_COUNT = 3 * MAX_LISTED_NOTIFICATIONS
// After a long absence, the older notifications appear only in the app's list.
export const MAX_BURST_SIZE = 5

export type GatewayConnection = Pick<Services, 'apiBaseUrl' | 'httpAdapter'>

/** Runs a task periodically while the app is in the background. */
export type BackgroundScheduler = {
  startTask: (task: () => Promise<void>) => Promise<void>
  stopTask: () => Promise<void>
  /** Runs the task once more at `timeMs`. Omitted where the system cannot. */
  scheduleRun?: (timeMs: number) => Promise<void>
}

type Options = {
  connection: GatewayConnection
  scheduler: BackgroundScheduler
  /** Separate from the Redux state's storage, because a headless task also writes it. */
  storage: KeyValueStorage
}

export function createPushGateway({ connection, scheduler, storage }: Options): PushGateway {
  const listeners = new Set<PushListener>()
  const fetchListeners = new Set<() => Promise<void>>()
  const storageMutex = new Mutex()
  let registeredToken: string | null = null

  async function emitNewNotifications(notifications: readonly Notification[]): Promise<void> {
    const newNotifications = await recordNotifications(storage, notifications)
    const burst = newNotifications.filter(({ isRead }) => !isRead).slice(0, MAX_BURST_SIZE)
    for (const notification of burst.reverse()) {
      await Promise.all([...listeners].map((listener) => listener(notification)))
    }
  }

  function receiveNotifications(notifications: readonly Notification[]): Promise<void> {
    return storageMutex.runExclusively(() => emitNewNotifications(notifications))
  }

  async function pollServer(token: string): Promise<void> {
    const notifications = await listNotifications(createSessionClient(connection, token))
    if (token === registeredToken) {
      await receiveNotifications(notifications)
      await Promise.all([...fetchListeners].map((listener) => listener()))
    }
  }

  return {
    async register(token) {
      registeredToken = token
      await scheduler.startTask(() => pollServer(token))
    },
    async unregister() {
      registeredToken = null
      await Promise.all([
        scheduler.stopTask(),
        storageMutex.runExclusively(() => storage.removeMany([KNOWN_IDS_KEY])),
      ])
    },
    onMessage(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    onBackgroundFetch(listener) {
      fetchListeners.add(listener)
      return () => fetchListeners.delete(listener)
    },
    requestFetch: async (timeMs) => scheduler.scheduleRun?.(timeMs),
    receiveNotifications,
  }
}

/** Creates a client for requests that are made without the Redux store. */
export function createSessionClient(connection: GatewayConnection, token: string): HttpClient {
  return createHttpClient({
    adapter: connection.httpAdapter,
    baseUrl: connection.apiBaseUrl,
    getToken: async () => token,
  })
}

/** Stores the ids of `notifications`, and returns the entries that no earlier list contained. */
async function recordNotifications(
  storage: KeyValueStorage,
  notifications: readonly Notification[],
): Promise<Notification[]> {
  const json = (await storage.getMany([KNOWN_IDS_KEY]))[KNOWN_IDS_KEY]
  const knownIds = new Set<string>(JSON.parse(json ?? '[]'))
  const ids = new Set([...notifications.map(({ id }) => id), ...knownIds])
  await storage.setMany({ [KNOWN_IDS_KEY]: JSON.stringify([...ids].slice(0, MAX_KNOWN_ID_COUNT)) })
  return json ? notifications.filter(({ id }) => !knownIds.has(id)) : []
}
