import { buildBlock, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { openTestStore } from '../../../test/support/testStore'
import { createDenPlanner } from '../../../test/support/yearPlans'
import { buildPlanContent, findRosterNames } from '../../domain/library/sharing'
import type { BlockDetails } from '../../domain/meetings/blocks'
import { buildCreate } from '../../domain/records/changes'
import { cancelEvent } from '../calendar/calendarThunks'
import { selectMeeting } from '../meetings/meetingSelectors'
import { saveChanges } from '../planning/planningThunks'
import { selectFollowingMeetings, selectMeetingScoutCount } from './preparationSelectors'
import { setChecklistItem } from './preparationThunks'

test("two leaders' offline checks are united", async () => {
  const meeting = buildMeeting({ readinessChecks: ['flag'] })
  const { device, leader, openDevice } = await openSyncedPack([buildCreate('meeting', meeting)])
  const otherDevice = await openDevice(leader)

  device.store.dispatch(setChecklistItem(meeting.id, 'flag', false))
  device.store.dispatch(setChecklistItem(meeting.id, 'glue', true))
  otherDevice.store.dispatch(setChecklistItem(meeting.id, 'tape', true))
  await device.syncChanges()
  await otherDevice.syncChanges()

  expect(otherDevice.listRecords('meeting')[0].readinessChecks).toEqual(['glue', 'tape'])
})

test("the scout count omits archived scouts and other dens'", async () => {
  const store = await openTestStore()
  const { denId, listMeetings, saveDraft } = createDenPlanner(store)
  const scouts = [{ denId }, { denId, archivedOn: '2027-08-15' }, {}].map(buildScout)
  store.dispatch(saveChanges(scouts.map((scout) => buildCreate('scout', scout))))
  saveDraft()

  expect(selectMeetingScoutCount(store.getState(), listMeetings()[0])).toBe(1)
})

test("the following meetings omit canceled ones and other dens'", async () => {
  const store = await openTestStore()
  const planner = createDenPlanner(store)
  planner.saveDraft()
  const [first, second, ...laterMeetings] = planner.listMeetings()
  createDenPlanner(store, 'bear').saveDraft()
  store.dispatch(cancelEvent(second.event, ''))

  expect(selectFollowingMeetings(store.getState(), first)).toEqual(laterMeetings)
})

describe('a plan made from a meeting', () => {
  const details: BlockDetails = {
    preparation: [{ daysAhead: 2, isForFamilies: false, text: 'Call Ava' }],
    requirements: ['council-fire:3'],
    supplies: [{ isConsumable: false, name: "Ava's rope", per: 'meeting', quantity: 1 }],
  }
  let content

  beforeEach(async () => {
    const store = await openTestStore()
    const meeting = buildMeeting()
    store.dispatch(saveChanges([buildCreate('meeting', meeting)]))
    content = buildPlanContent(selectMeeting(store.getState(), meeting.id), [buildBlock(details)])
  })

  test('keeps requirements, supplies and preparation', () => {
    expect(content.blocks).toMatchObject([details])
  })

  test("is checked for a scout's name in its supplies and preparation", () => {
    const matches = findRosterNames(content, [buildScout({ firstName: 'Ava' })])

    expect(matches.map(({ sentence }) => sentence)).toEqual(["Ava's rope", 'Call Ava'])
  })
})
