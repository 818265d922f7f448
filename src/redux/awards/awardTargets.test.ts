import { buildBlock } from '../../../dev/seeding/records'
import { openWolfStore, wrapUpMeeting } from '../../../test/support/progress'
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
