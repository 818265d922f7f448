import { buildBlocks, buildMeeting } from '../../dev/seeding/records'
import { enterNextBlock } from '../../src/domain/live/liveRun'
import { buildCreate } from '../../src/domain/records/changes'
import { finishMeeting, startMeeting, updateRun } from '../../src/redux/live/liveThunks'
import type { AppStore } from '../../src/redux/store'

/** Six 10-minute blocks from 6:30 PM. */
export const MEETING = buildMeeting({ date: '2027-01-19' })
export const BLOCKS = buildBlocks(MEETING, [
  { title: 'Gather' },
  { notes: 'CUBMASTER: Please stand.', title: 'Flags' },
  { title: 'Skit' },
  { presenter: 'Dana', title: 'Relay' },
  { title: 'News' },
  { title: 'Circle' },
])
export const PLAN_CHANGES = [
  buildCreate('meeting', MEETING),
  ...BLOCKS.map((block) => buildCreate('block', block)),
]

/** Sets Jest's fake clock to a time in Chicago. */
export function setClock(clockTime: string, date = MEETING.date) {
  jest.setSystemTime(new Date(`${date}T${clockTime}-06:00`))
}

export function startMeetingAt(store: AppStore, clockTime: string, options = {}) {
  setClock(clockTime)
  store.dispatch(startMeeting(MEETING, options))
}

export function enterNextBlockAt(store: AppStore, ...clockTimes: string[]) {
  for (const clockTime of clockTimes) {
    setClock(clockTime)
    store.dispatch(updateRun(enterNextBlock))
  }
}

export function finishMeetingAt(store: AppStore, clockTime: string) {
  setClock(clockTime)
  store.dispatch(finishMeeting())
}

/** Runs every block, from 6:36 to 7:40 PM. */
export function runWholeMeeting(store: AppStore) {
  startMeetingAt(store, '18:36')
  enterNextBlockAt(store, '18:46', '18:56', '19:06', '19:16', '19:26')
  finishMeetingAt(store, '19:40')
}
