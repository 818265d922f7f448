import { setTimeout as sleep } from 'node:timers/promises'

import { expect, test as baseTest } from '@playwright/test'

import { createServerApi } from '../../dev/seeding/createServerApi'
import type { TestApi } from '../../dev/seeding/TestApi'
import { findFreePort, isListening, LOOPBACK_HOST } from '../../dev/stack/network'
import { ProcessGroup } from '../../dev/stack/ProcessGroup'
import { startTemporaryBackend } from '../../dev/stack/startTemporaryBackend'
import { listNotifications } from '../../src/api/notifications'
import { cancelEvent, publishMeeting, pushEvent } from '../support/notifications'

type Service = { startService: () => unknown; stopService: () => Promise<void> }
type Stack = { api: TestApi; redis: Service; worker: Service }

// Longer than two of the channel layer's 5 s blocking reads.
const IDLE_DURATION_MS = 11_000

/** A private Redis that persists nothing, so a restart also loses the queued tasks. */
function createRedisService(port: number): Service {
  const processes = new ProcessGroup()
  const args = ['--bind', LOOPBACK_HOST, '--port', String(port), '--save', '']
  return {
    async startService() {
      processes.startProcess('Redis', 'redis-server', args, { stdio: 'ignore' })
      await expect.poll(() => isListening(port)).toBe(true)
    },
    stopService: () => processes.stopProcesses(),
  }
}

const test = baseTest.extend<object, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const redisPort = await findFreePort()
      const redis = createRedisService(redisPort)
      await redis.startService()
      const backend = await startTemporaryBackend(`redis://${LOOPBACK_HOST}:${redisPort}`)
      await provide({
        api: createServerApi(backend.apiUrl, backend.issuerUrl),
        redis,
        worker: { startService: backend.startWorker, stopService: backend.stopWorker },
      })
      await backend.stopBackend()
      await redis.stopService()
    },
    { scope: 'worker', timeout: 120_000 },
  ],
})

test.describe.configure({ mode: 'default' })

test('an idle socket stays open', async ({ stack: { api } }) => {
  const leader = await api.createLeader()
  const { connection, events } = await api.openSocket(await api.createParent(leader))
  await sleep(IDLE_DURATION_MS)

  await publishMeeting(leader)

  await expect.poll(() => events.map(({ event }) => event)).toContain('notification:new')
  connection.close()
})

for (const serviceName of ['redis', 'worker'] as const) {
  test(`writes during a ${serviceName} outage notify once after it`, async ({ stack }) => {
    const leader = await stack.api.createLeader()
    const parent = await stack.api.createParent(leader)
    const listKinds = async () =>
      (await listNotifications(parent.http)).map(({ kind }) => kind).sort()
    await stack[serviceName].stopService()

    await publishMeeting(leader)
    await cancelEvent(leader, await pushEvent(leader))
    // The outage outlasts one interval of the periodic tasks.
    await sleep(IDLE_DURATION_MS)
    expect(await listKinds()).toEqual([])
    await stack[serviceName].startService()

    await expect
      .poll(listKinds, { timeout: 90_000 })
      .toEqual(['event_canceled', 'meeting_published'])
  })
}
