import { test } from '@playwright/test'
import * as fc from 'fast-check'

import { getDateFromToday } from '../../dev/seeding/records'
import { moveToDate, shiftLocalTimes } from '../../src/domain/calendar/eventTimes'
import type { ResolvedMeeting } from '../../src/domain/meetings/meeting'
import { deleteEventsWithUndo } from '../../src/redux/calendar/calendarThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { deleteMeetingWithUndo } from '../../src/redux/meetings/meetingThunks'
import { publishMeeting, unpublishMeeting } from '../../src/redux/meetings/publishThunks'
import { expectNotifications, expectViewsToAgree } from '../support/events/eventAssertions'
import {
  editEvent,
  editHeader,
  openPackDevices,
  type PackDevices,
  planMeeting,
  setPlanMinutes,
} from '../support/events/packDevices'
import type { SyncDevice } from '../support/sync/SyncDevice'

const SEED = Number(process.env.SYNC_SEED ?? 1)
const RUN_COUNT = 3
const ROUND_COUNT = 35

type Input = {
  date: string
  denIds: string[]
  flag: boolean
  minutes: number
  startTime: string
  title: string
}
type Edit = (device: SyncDevice, meeting: ResolvedMeeting, input: Input) => void

const EDITS: Record<string, [weight: number, edit: Edit]> = {
  publish: [6, ({ store }, { id }, { denIds }) => store.dispatch(publishMeeting(id, { denIds }))],
  unpublish: [1, ({ store }, { id }) => store.dispatch(unpublishMeeting(id))],
  renameMeeting: [2, (device, { id }, { title }) => editHeader(device, id, { title })],
  moveMeeting: [2, (device, { id }, { date }) => editHeader(device, id, { date })],
  retimeMeeting: [2, (device, { id }, { startTime }) => editHeader(device, id, { startTime })],
  resizePlan: [3, (device, { id }, { minutes }) => setPlanMinutes(device, id, minutes)],
  deleteMeeting: [
    1,
    ({ store }, { id }, { flag }) =>
      store.dispatch(deleteMeetingWithUndo(id, { deletesEvent: flag })),
  ],
  renameEvent: [
    2,
    (device, { eventId }, { title }) => editEvent(device, eventId, () => ({ title })),
  ],
  changeDens: [
    2,
    (device, { eventId }, { denIds }) => editEvent(device, eventId, () => ({ denIds })),
  ],
  moveEvent: [
    2,
    (device, { eventId }, { date }) =>
      editEvent(device, eventId, ({ times }) => ({ times: moveToDate(times, date) })),
  ],
  extendEvent: [
    1,
    (device, { eventId }, { minutes }) =>
      editEvent(device, eventId, ({ times }) => {
        const { endDate, endTime } = shiftLocalTimes(times, minutes)
        return { times: { ...times, endDate, endTime } }
      }),
  ],
  toggleAllDay: [
    2,
    (device, { eventId }) =>
      editEvent(device, eventId, ({ times }) => ({
        times: { ...times, isAllDay: !times.isAllDay },
      })),
  ],
  deleteEvent: [
    1,
    ({ store }, { event }) => event && store.dispatch(deleteEventsWithUndo([event])),
  ],
}

const stepArbitrary = fc.record({
  editName: fc.oneof(
    ...Object.entries(EDITS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceName: fc.constantFrom('first', 'second'),
  meetingIndex: fc.nat(2),
  // Index 2 is past the pack's dens, and so means the whole pack.
  denIndex: fc.nat(2),
  date: fc.integer({ min: 5, max: 12 }).map(getDateFromToday),
  flag: fc.boolean(),
  minutes: fc.integer({ min: 1, max: 180 }),
  startTime: fc.constantFrom('09:00', '17:15', '18:30', '19:45'),
})
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Edits the meeting at the step's index. If there is none, it creates one, maybe on an event. */
function runStep(pack: PackDevices, meetingIds: string[], step: Step, title: string) {
  const device = pack[step.deviceName]
  const meetings = meetingIds.map((id) => selectMeeting(device.store.getState(), id))
  const meeting = meetings[step.meetingIndex]
  if (meeting) {
    const [, runEdit] = EDITS[step.editName]
    runEdit(device, meeting, {
      ...step,
      denIds: pack.denIds.slice(step.denIndex, step.denIndex + 1),
      title,
    })
  } else {
    const eventId = meetings.find((other) => step.flag && other?.eventId)?.eventId ?? null
    meetingIds[step.meetingIndex] = planMeeting(device, { ...step, eventId, title })
  }
}

test("every view of an event agrees on its title, start, end and audience after two leaders' edits", async () => {
  test.slow()
  // The steps of one round are made offline, so they can conflict.
  const roundArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 3 })
  const roundsArbitrary = fc.array(roundArbitrary, {
    minLength: ROUND_COUNT,
    maxLength: ROUND_COUNT,
  })
  const property = fc.asyncProperty(fc.noBias(fc.noShrink(roundsArbitrary)), async (rounds) => {
    const pack = await openPackDevices()
    const meetingIds: string[] = []
    try {
      for (const [roundIndex, steps] of rounds.entries()) {
        const previousState = pack.first.store.getState()
        const startedAt = new Date().toISOString()
        steps.forEach((step, index) =>
          runStep(pack, meetingIds, step, `Title ${roundIndex}.${index}`),
        )

        await pack.syncDevices()

        await expectViewsToAgree(pack)
        // With two senders, the first one's notification describes a state that has since changed.
        if (new Set(steps.map(({ deviceName }) => deviceName)).size === 1) {
          await expectNotifications(pack, previousState, startedAt)
        }
      }
    } finally {
      pack.closeDevices()
    }
  })

  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED })
})
