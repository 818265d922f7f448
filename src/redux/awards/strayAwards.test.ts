import {
  buildAwardItem,
  buildBlock,
  buildEvent,
  buildScout,
  getDateFromToday,
} from '../../../dev/seeding/records'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { getMeetingDefaults } from '../../domain/meetings/meetingDetails'
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes'
import { createMeeting } from '../meetings/meetingThunks'
import { selectTables } from '../planning/planningSelectors'
import { undoExpired } from '../planning/planningSlice'
import { moveStrayAwards } from './awardMoves'
import { buildTargetCreates, selectAwardMeetings } from './awardTargets'
import { setAwardsGiven } from './awardThunks'

const event = buildEvent({ type: 'pack_night' })
const scout = buildScout()

function listTargets({ store }) {
  return selectAwardMeetings(store.getState(), [scout], getDateFromToday(0))
}

function addAwardToPackNight(device, award: string) {
  const [target] = listTargets(device)
  const item = buildAwardItem({ award, meetingId: target.id, scoutId: scout.id })
  const targetCreates = buildTargetCreates(selectTables(device.store.getState()), target)
  device.saveChanges(...targetCreates, buildCreate('awardItem', item))
  return item
}

function moveAwardsToPlan({ store }) {
  store.dispatch(moveStrayAwards(event))
  store.dispatch(undoExpired())
}

async function syncDevices(...devices) {
  for (const device of devices) {
    await device.syncChanges()
  }
}

/** `first` planned the pack night while `second` added an award to it offline. Both have synced. */
async function openSplitPackNight() {
  const creates = [buildCreate('event', event), buildCreate('scout', scout)]
  const { device: first, leader, openDevice } = await openSyncedPack(creates)
  const second = await openDevice(leader)
  const details = getMeetingDefaults(event, leader.membership.pack.timeZone)
  const planId = first.store.dispatch(createMeeting(details, [buildBlock()]))
  const award = addAwardToPackNight(second, 'Top Seller')
  const [awardMeeting] = second.listRecords('meeting')
  await syncDevices(first, second, first)
  return { award, awardMeeting, first, planId, second }
}

test('the move leaves the plan as the only meeting, with the award', async () => {
  const { award, first, planId, second } = await openSplitPackNight()

  moveAwardsToPlan(first)
  await syncDevices(first, second)

  expect(second.listRecords('meeting')).toMatchObject([{ id: planId }])
  expect(second.listRecords('awardItem')).toEqual([{ ...award, meetingId: planId }])
})

test('before the move, only the plan is offered for new awards', async () => {
  const { planId, second } = await openSplitPackNight()

  expect(listTargets(second)).toMatchObject([{ id: planId }])
})

test('two leaders who both move the awards have no conflict', async () => {
  const { first, second } = await openSplitPackNight()

  moveAwardsToPlan(first)
  moveAwardsToPlan(second)
  await syncDevices(first, second)

  expect([...first.failures, ...second.failures]).toEqual([])
})

test('a queued checkmark follows its award into the plan', async () => {
  const { award, first, planId, second } = await openSplitPackNight()
  second.store.dispatch(setAwardsGiven([award.id], true))

  moveAwardsToPlan(first)
  await syncDevices(first, second)

  expect(second.listRecords('awardItem')).toMatchObject([{ given: true, meetingId: planId }])
})

test("a given award that the plan also has checks off the plan's", async () => {
  const { award, first } = await openSplitPackNight()
  const { id } = addAwardToPackNight(first, award.award)
  first.store.dispatch(setAwardsGiven([award.id], true))

  moveAwardsToPlan(first)

  expect(first.listRecords('awardItem')).toMatchObject([{ given: true, id }])
})

test('an award that arrives before the move keeps its meeting from being deleted', async () => {
  const { awardMeeting, first, second } = await openSplitPackNight()
  const lateAward = buildAwardItem({ meetingId: awardMeeting.id, scoutId: scout.id })
  second.saveChanges(buildCreate('awardItem', lateAward))

  moveAwardsToPlan(first)
  await syncDevices(second, first)

  expect(first.listRecords('awardItem')).toContainEqual(lateAward)
})

test('an award that arrives after the move can be brought back', async () => {
  const { awardMeeting, first, second } = await openSplitPackNight()
  const lateAward = buildAwardItem({ meetingId: awardMeeting.id, scoutId: scout.id })
  second.saveChanges(buildCreate('awardItem', lateAward))
  moveAwardsToPlan(first)
  await syncDevices(first, second)

  second.resolveFailures('own')
  await syncDevices(second, first)

  expect(first.listRecords('awardItem')).toContainEqual(lateAward)
})

test('an award that moved into a plan deleted meanwhile can be brought back', async () => {
  const { award, first, planId, second } = await openSplitPackNight()
  second.saveChanges(buildDelete('meeting', { id: planId }))
  moveAwardsToPlan(first)
  await syncDevices(second, first)

  first.resolveFailures('own')
  await syncDevices(first, second)

  expect(second.listRecords('awardItem')).toMatchObject([{ id: award.id }])
})

test('a meeting with notes is not deleted by the move', async () => {
  const { awardMeeting, first } = await openSplitPackNight()
  first.saveChanges(buildUpdate('meeting', awardMeeting, { notes: 'Buy loops' }))

  moveAwardsToPlan(first)

  expect(first.listRecords('meeting')).toHaveLength(2)
})
