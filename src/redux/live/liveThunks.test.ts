import {
  BLOCKS,
  enterNextBlockAt,
  finishMeetingAt,
  MEETING,
  PLAN_CHANGES,
  runWholeMeeting,
  setClock,
  startMeetingAt,
} from '../../../test/support/meetingNight'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { skipBlock } from '../../domain/live/liveRun'
import { buildDelete, buildUpdate } from '../../domain/records/changes'
import { MINUTE_MS } from '../../domain/time/localTime'
import { selectUnsentCount } from '../planning/planningSelectors'
import { editUndone } from '../planning/planningSlice'
import { deleteWithUndo } from '../planning/planningThunks'
import { setForeground } from '../store'
import {
  selectActiveRun,
  selectBlocksThatRan,
  selectFinishedRun,
  selectLiveSession,
} from './liveSelectors'
import { clockSampled } from './liveSlice'
import { continueRun, discardRun, takeOverRun, updateRun } from './liveThunks'

const REAL_TIMES = { startedAt: '2027-01-20T00:36:00.000Z', endedAt: '2027-01-20T01:40:00.000Z' }
let runner, coleader

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  })
  setClock('09:00')
  const pack = await openSyncedPack(PLAN_CHANGES)
  runner = await pack.openDevice(pack.leader)
  coleader = pack.device
})

function getSession({ store }) {
  return selectLiveSession(store.getState(), MEETING.id)
}

function getFinishedRun({ store }) {
  return selectFinishedRun(store.getState(), MEETING.id)
}

function listTitlesThatRan({ store }) {
  return selectBlocksThatRan(store.getState(), MEETING.id).map(({ title }) => title)
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncChanges()
  }
}

describe('history', () => {
  test('omits a block that Next passed over', () => {
    startMeetingAt(runner.store, '18:30')
    enterNextBlockAt(runner.store, '18:40', '18:40:02', '18:50', '19:00', '19:10')
    finishMeetingAt(runner.store, '19:20')

    expect(listTitlesThatRan(runner)).toEqual(['Gather', 'Skit', 'Relay', 'News', 'Circle'])
  })

  test('omits a block that was entered and then skipped', () => {
    startMeetingAt(runner.store, '18:30')
    setClock('18:32')
    runner.store.dispatch(updateRun((run) => skipBlock(run, BLOCKS[0].id)))
    finishMeetingAt(runner.store, '18:40')

    expect(listTitlesThatRan(runner)).toEqual(['Flags'])
  })

  test('has the real start on another phone after a pause', async () => {
    startMeetingAt(runner.store, '18:36')
    runner.store.dispatch(updateRun((run) => ({ ...run, isPaused: true })))
    enterNextBlockAt(runner.store, '18:46')
    finishMeetingAt(runner.store, '19:40')

    await syncInOrder(runner, coleader)

    expect(getFinishedRun(coleader)).toMatchObject(REAL_TIMES)
  })

  test('is unchanged by later edits to the plan', () => {
    runWholeMeeting(runner.store)
    const run = getFinishedRun(runner)

    runner.saveChanges(
      buildUpdate('block', BLOCKS[0], { minutes: 45 }),
      buildDelete('block', BLOCKS[5]),
    )

    expect(getFinishedRun(runner)).toEqual(run)
  })
})

describe('resuming after Finish', () => {
  beforeEach(() => {
    startMeetingAt(runner.store, '18:30')
    enterNextBlockAt(runner.store, '18:40')
    finishMeetingAt(runner.store, '18:44')
    runner.store.dispatch(continueRun(MEETING.id))
  })

  test('continues the same block from its elapsed time', () => {
    expect(getSession(runner).currentBlock).toMatchObject({
      title: 'Flags',
      elapsedMs: 4 * MINUTE_MS,
    })
  })

  test('marks the meeting as not done', () => {
    expect(runner.listRecords('meeting')[0].completedAt).toBeNull()
  })
})

describe('deleting the running block', () => {
  beforeEach(() => {
    startMeetingAt(runner.store, '18:30')
    // No time passes in the first two blocks.
    enterNextBlockAt(runner.store, '18:30', '18:30')
  })

  test('moves to the next block', () => {
    runner.saveChanges(buildDelete('block', BLOCKS[2]))

    expect(getSession(runner).currentBlock.title).toBe('Relay')
  })

  test('on another phone moves to the next block', async () => {
    coleader.saveChanges(buildDelete('block', BLOCKS[2]))

    await syncInOrder(coleader, runner)

    expect(getSession(runner).currentBlock.title).toBe('Relay')
  })

  test('and all later blocks does not go back', () => {
    runner.saveChanges(...BLOCKS.slice(2).map((block) => buildDelete('block', block)))

    expect(getSession(runner).currentBlock.title).toBe('Skit')
  })

  test('can be undone', () => {
    runner.store.dispatch(deleteWithUndo('block', [BLOCKS[2]], 'Deleted'))

    runner.store.dispatch(editUndone())

    expect(getSession(runner).currentBlock.title).toBe('Skit')
    expect(runner.listRecords('block')).toHaveLength(6)
  })
})

describe('practice', () => {
  beforeEach(() => {
    startMeetingAt(runner.store, '17:00', { isPractice: true })
    enterNextBlockAt(runner.store, '17:05')
  })

  test('sends nothing', () => {
    expect(getSession(runner)).toMatchObject({ currentBlock: { title: 'Flags' }, role: 'practice' })
    expect(selectUnsentCount(runner.store.getState())).toBe(0)
  })

  test("is replaced by another leader's real run", async () => {
    runWholeMeeting(coleader.store)

    await syncInOrder(coleader, runner)

    expect(getSession(runner)).toBeUndefined()
    expect(getFinishedRun(runner)).toMatchObject(REAL_TIMES)
  })

  test('gives no times to a meeting that is marked as done', () => {
    runner.saveChanges(buildUpdate('meeting', MEETING, { completedAt: new Date().toISOString() }))

    expect([getSession(runner), getFinishedRun(runner)]).toEqual([undefined, undefined])
  })

  test('ends by itself if it is left running', async () => {
    setClock('20:01')

    await runner.store.dispatch(setForeground(true))

    expect(getSession(runner)).toBeUndefined()
  })
})

describe('a co-leader', () => {
  beforeEach(async () => {
    startMeetingAt(runner.store, '18:30')
    enterNextBlockAt(runner.store, '18:40')
    await syncInOrder(runner, coleader)
  })

  test('follows the run', () => {
    expect(getSession(coleader)).toMatchObject({
      currentBlock: { title: 'Flags' },
      role: 'follower',
    })
  })

  test('cannot restart, step or stop it', () => {
    startMeetingAt(coleader.store, '18:41')
    enterNextBlockAt(coleader.store, '18:42')
    finishMeetingAt(coleader.store, '18:43')
    coleader.store.dispatch(discardRun())

    expect(selectUnsentCount(coleader.store.getState())).toBe(0)
  })

  test('who takes over makes the runner a follower, with a notice', async () => {
    coleader.store.dispatch(takeOverRun(MEETING.id))

    await syncInOrder(coleader, runner)

    expect([getSession(coleader).role, getSession(runner).role]).toEqual(['runner', 'follower'])
    expect(runner.store.getState().toast).toMatch(/is running this meeting now/)
  })

  test('cannot take over a run that has ended meanwhile', async () => {
    finishMeetingAt(runner.store, '19:30')
    await syncInOrder(runner, coleader)

    coleader.store.dispatch(takeOverRun(MEETING.id))

    expect(selectActiveRun(coleader.store.getState())).toBeUndefined()
  })

  test("corrects for a clock that is ahead of the server's", () => {
    const now = Date.now()

    coleader.store.dispatch(
      clockSampled({ requestedAt: now, respondedAt: now + 200, serverTime: now - MINUTE_MS }),
    )

    expect(getSession(coleader).clockSkewMs).toBe(-MINUTE_MS)
  })

  test('does not mistake a slow response for a clock offset', () => {
    const now = Date.now()

    coleader.store.dispatch(
      clockSampled({ requestedAt: now, respondedAt: now + MINUTE_MS, serverTime: now + 100 }),
    )

    expect(getSession(coleader).clockSkewMs).toBe(0)
  })
})

describe('of two offline runs', () => {
  beforeEach(async () => {
    startMeetingAt(coleader.store, '18:30')
    runWholeMeeting(runner.store)
    enterNextBlockAt(coleader.store, '20:10')
    finishMeetingAt(coleader.store, '20:15')
    await syncInOrder(runner, coleader, runner)
  })

  test('the later arrival does not overwrite the times', () => {
    expect(getFinishedRun(runner)).toMatchObject(REAL_TIMES)
  })

  test('the later arrival becomes one conflict', () => {
    expect(coleader.failures).toMatchObject([
      { change: { values: { endedAt: '2027-01-20T02:15:00.000Z' } }, reason: 'field_conflict' },
    ])
  })

  test('a leader can keep the later arrival, whole', async () => {
    coleader.resolveFailures('own')

    await syncInOrder(coleader, runner)

    expect(listTitlesThatRan(runner)).toEqual(['Gather', 'Flags'])
    expect(getFinishedRun(runner).startedAt).toBe('2027-01-20T00:30:00.000Z')
  })
})
