import { execFileSync } from 'node:child_process'
import { once } from 'node:events'

import { expect, test as baseTest } from '@playwright/test'

import { createServerApi } from '../../dev/seeding/createServerApi'
import type { TestApi, TestLeader, TestMember } from '../../dev/seeding/TestApi'
import { findFreePort, isListening, LOOPBACK_HOST } from '../../dev/stack/network'
import { ProcessGroup } from '../../dev/stack/ProcessGroup'
import type { Backend } from '../../dev/stack/startBackend'
import { startTemporaryBackend } from '../../dev/stack/startTemporaryBackend'
import { listNotifications } from '../../src/api/notifications'
import { cancelEvent, publishMeeting, pushEvent } from '../support/notifications'

type Stack = { api: TestApi; backend: Backend; redis: ReturnType<typeof createRedisService> }

function countCalls(port: number, command: string) {
  const args = ['-h', LOOPBACK_HOST, '-p', String(port), 'INFO', 'commandstats']
  const statistics = execFileSync('redis-cli', args, { encoding: 'utf8' })
  return Number(statistics.match(`cmdstat_${command}:calls=(\\d+)`)?.[1] ?? 0)
}

/** A private Redis that persists nothing, so a restart also loses the queued tasks. */
function createRedisService(port: number) {
  const processes = new ProcessGroup()
  const args = ['--bind', LOOPBACK_HOST, '--port', String(port), '--save', '']
  return {
    async startService() {
      processes.startProcess('Redis', 'redis-server', args, { stdio: 'ignore' })
      await expect.poll(() => isListening(port)).toBe(true)
    },
    stopService: () => processes.stopProcesses(),
    /** Resolves when Redis has received `command` another `callCount` times. */
    async waitForCalls(command: string, callCount: number) {
      const expectedCount = countCalls(port, command) + callCount
      await expect
        .poll(() => countCalls(port, command), { timeout: 60_000 })
        .toBeGreaterThanOrEqual(expectedCount)
    },
  }
}

const test = baseTest.extend<object, { stack: Stack }>({
  stack: [
    async ({}, provide) => {
      const redisPort = await findFreePort()
      const redis = createRedisService(redisPort)
      await redis.startService()
      const backend = await startTemporaryBackend({
        redisUrl: `redis://${LOOPBACK_HOST}:${redisPort}`,
      })
      await provide({ api: createServerApi(backend.apiUrl, backend.issuerUrl), backend, redis })
      await backend.stopBackend()
      await redis.stopService()
    },
    { scope: 'worker', timeout: 120_000 },
  ],
})

test.describe.configure({ mode: 'default' })

test('an idle socket stays open', async ({ stack: { api, redis } }) => {
  const leader = await api.createLeader()
  const { connection, events } = await api.openSocket(await api.createParent(leader))
  // The channel layer repeats its blocking read each time that it times out.
  await redis.waitForCalls('bzpopmin', 2)

  await publishMeeting(leader)

  await expect.poll(() => events.map(({ event }) => event)).toContain('notification:new')
  connection.close()
})

async function publishAndCancel(leader: TestLeader) {
  await publishMeeting(leader)
  await cancelEvent(leader, await pushEvent(leader))
}

async function expectBothNotifications({ http }: TestMember) {
  await expect
    .poll(async () => (await listNotifications(http)).map(({ kind }) => kind).sort(), {
      timeout: 90_000,
    })
    .toEqual(['event_canceled', 'meeting_published'])
}

test('writes during a Redis outage notify once after it', async ({ stack }) => {
  const leader = await stack.api.createLeader()
  const parent = await stack.api.createParent(leader)
  const failedSchedule = once(stack.backend.schedulerLog, 'data')
  await stack.redis.stopService()

  await publishAndCancel(leader)
  await failedSchedule
  await stack.redis.startService()

  await expectBothNotifications(parent)
})

test('writes during a worker outage notify once after it', async ({ stack }) => {
  const leader = await stack.api.createLeader()
  const parent = await stack.api.createParent(leader)
  await stack.backend.stopWorker()

  await publishAndCancel(leader)
  // A periodic task is queued behind the tasks of the writes.
  await stack.redis.waitForCalls('lpush', 1)
  stack.backend.startWorker()

  await expectBothNotifications(parent)
})
