import { buildWolfYear } from '../../../dev/seeding/progress'
import { buildBlock } from '../../../dev/seeding/records'
import { pushRecords } from '../../../dev/seeding/TestApi'
import { openWolfStore, wrapUpMeeting } from '../../../test/support/progress'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildDelete } from '../../domain/records/changes'
import { selectEventMeetings } from '../meetings/meetingSelectors'
import { createMeeting } from '../meetings/meetingThunks'
import { markScoutAway } from './awardMoves'
import { selectMeetingAwards } from './awardSelectors'
import { selectAwardMeetings } from './awardTargets'
import { addAward } from './awardThunks'
import { addEarnedAwards } from './earnedAwardThunks'

const TODAY = '2027-01-22'
let wolves

function addAwardsToDefaultMeeting() {
  const { dueAwards } = wrapUpMeeting(wolves.store, wolves.meeting.id)
  const [meeting] = selectAwardMeetings(wolves.store.getState(), wolves.scouts, TODAY)
  wolves.store.dispatch(addEarnedAwards(dueAwards, { isGiven: false, meeting }))
  return meeting
}

/** Returns one count for each meeting of the pack night. */
function countPackNightAwards() {
  const state = wolves.store.getState()
  return selectEventMeetings(state, wolves.packNight.eventId).map(
    ({ id }) => selectMeetingAwards(state, id).length,
  )
}

describe('a pack night without a plan', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse(`${TODAY}T18:00:00Z`) })
    wolves = await openWolfStore()
    wolves.saveChanges(buildDelete('meeting', wolves.packNight))
  })

  test('receives earned awards', () => {
    addAwardsToDefaultMeeting()

    expect(countPackNightAwards()).toEqual([6])
  })

  test('receives the award of an absent scout', () => {
    wolves.store.dispatch(addAward(wolves.meeting.id, 'Bobcat', [wolves.leo.id]))

    wolves.store.dispatch(markScoutAway(wolves.meeting.id, wolves.leo))

    expect(countPackNightAwards()).toEqual([1])
  })

  test('keeps its awards in the plan that is created later', () => {
    const meeting = addAwardsToDefaultMeeting()

    wolves.store.dispatch(createMeeting(meeting, [buildBlock({ meetingId: meeting.id })]))

    expect(countPackNightAwards()).toEqual([6])
  })
})

test.each(['plan', 'awards'])(
  'a plan and awards that two leaders add offline share one meeting if the %s syncs first',
  async (firstChange) => {
    jest.useFakeTimers({ advanceTimers: true, now: Date.parse(`${TODAY}T18:00:00Z`) })
    const { device, leader, openDevice } = await openSyncedPack([])
    wolves = { ...buildWolfYear(leader.membership.pack), store: device.store }
    await pushRecords(leader, [...wolves.changes, buildDelete('meeting', wolves.packNight)])
    await device.syncChanges()
    const planner = await openDevice(leader)
    const meeting = addAwardsToDefaultMeeting()
    planner.store.dispatch(
      createMeeting({ ...meeting, notes: 'Bring flags' }, [buildBlock({ meetingId: meeting.id })]),
    )

    await (firstChange === 'plan' ? planner : device).syncChanges()
    await planner.syncChanges()
    await device.syncChanges()

    expect(countPackNightAwards()).toEqual([6])
    expect([...device.failures, ...planner.failures]).toEqual([])
  },
)
