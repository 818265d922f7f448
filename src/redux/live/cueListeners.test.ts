import { buildBlock, buildMeeting } from '../../../dev/seeding/records'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { buildCreate } from '../../domain/records/changes'
import { MINUTE_MS } from '../../domain/time/localTime'
import { saveChanges } from '../planning/planningThunks'
import { setForeground } from '../store'
import { startMeeting, updateRun } from './liveThunks'

beforeEach(() => jest.useFakeTimers())

async function startTwoMinuteBlock() {
  const cues = { playSound: jest.fn(), playVibration: jest.fn(), scheduleNotifications: jest.fn() }
  const store = await openTestStore(createTestServices({ cues }))
  const meeting = buildMeeting()
  store.dispatch(
    saveChanges([
      buildCreate('meeting', meeting),
      buildCreate('block', buildBlock({ meetingId: meeting.id, minutes: 2 })),
    ]),
  )
  store.dispatch(startMeeting(meeting))
  return { cues, store }
}

test('each cue fires once', async () => {
  const { cues } = await startTwoMinuteBlock()

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS)

  expect(cues.playSound.mock.calls).toEqual([['oneMinute'], ['overrun']])
  expect(cues.playVibration.mock.calls).toEqual([['oneMinute'], ['overrun']])
})

test('cues become notifications in the background', async () => {
  const { cues, store } = await startTwoMinuteBlock()

  await store.dispatch(setForeground(false))

  expect(cues.scheduleNotifications.mock.lastCall[0]).toMatchObject([
    { title: '1 minute left', dueAt: Date.now() + MINUTE_MS },
    { title: "Time's up", dueAt: Date.now() + 2 * MINUTE_MS },
  ])
})

test('a cue that came due in the background does not sound again', async () => {
  const { cues, store } = await startTwoMinuteBlock()
  await store.dispatch(setForeground(false))
  await jest.advanceTimersByTimeAsync(1.5 * MINUTE_MS)

  await store.dispatch(setForeground(true))
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  expect(cues.playSound.mock.calls).toEqual([['overrun']])
})

test('pausing and resuming does not repeat a cue', async () => {
  const { cues, store } = await startTwoMinuteBlock()
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  store.dispatch(updateRun((run) => ({ ...run, isPaused: true })))
  store.dispatch(updateRun((run) => ({ ...run, isPaused: false })))
  await jest.advanceTimersByTimeAsync(1000)

  expect(cues.playSound.mock.calls).toEqual([['oneMinute']])
})
