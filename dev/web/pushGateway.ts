import { v4 as createUuid } from 'uuid'

import {
  type BackgroundScheduler,
  createPushGateway,
  createSessionClient,
  type GatewayConnection,
} from '../../src/api/createPushGateway'
import { listMemberships } from '../../src/api/packs'
import type { Notification } from '../../src/generated/api'
import type { PushGateway } from '../../src/global/services/PushGateway'
import type { KeyValueStorage } from '../../src/global/services/Services'

const POLL_INTERVAL_MS = 15_000

/** The phone's gateway on a timer, with a button beside the preview that emits test notifications. */
export function createBrowserPushGateway(
  connection: GatewayConnection,
  storage: KeyValueStorage,
): PushGateway {
  const gateway = createPushGateway({ connection, scheduler: createHiddenTabScheduler(), storage })
  const testButton = Object.assign(document.createElement('button'), {
    className: 'test-notification',
    textContent: 'Emit test notification',
  })
  return {
    ...gateway,
    register(token) {
      document.body.appendChild(testButton).onclick = async () => {
        const memberships = await listMemberships(createSessionClient(connection, token))
        await gateway.receiveNotifications(
          memberships.map(({ pack }) => buildTestNotification(pack.id)),
        )
      }
      return gateway.register(token)
    },
    unregister() {
      testButton.remove()
      return gateway.unregister()
    },
  }
}

function createHiddenTabScheduler(): BackgroundScheduler {
  let timer: ReturnType<typeof setInterval> | undefined
  return {
    async startTask(task) {
      clearInterval(timer)
      timer = setInterval(() => document.hidden && Promise.allSettled([task()]), POLL_INTERVAL_MS)
    },
    stopTask: async () => clearInterval(timer),
  }
}

function buildTestNotification(packId: string): Notification {
  return {
    id: createUuid(),
    packId,
    kind: 'event_changed',
    title: 'Test notification',
    body: 'Tap to open the calendar.',
    targetId: null,
    createdAt: new Date().toISOString(),
    isRead: false,
  }
}
