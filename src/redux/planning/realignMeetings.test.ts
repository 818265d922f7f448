import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { PACK_INPUT } from '../../../dev/seeding/TestApi'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { buildCreate } from '../../domain/records/changes'
import { updatePack } from '../packs/packThunks'
import { localProfileChanged } from '../settings/settingsSlice'
import { selectRecord } from './planningSelectors'
import { editMade } from './planningSlice'
import { saveChanges } from './planningThunks'
import { uploadLocalRecords } from './uploadLocalRecords'

const NEW_ZONE = 'America/New_York'
// 18:30 in Chicago, and 19:30 in New York.
const event = buildEvent({ start: '2027-01-20T00:30:00.000Z', end: '2027-01-20T01:30:00.000Z' })
const meeting = buildMeeting({ date: '2027-01-19', eventId: event.id, startTime: '18:30' })
const changes = [buildCreate('event', event), buildCreate('meeting', meeting)]

function getStartTime(store) {
  return selectRecord(store.getState(), 'meeting', meeting.id).startTime
}

test("a linked meeting follows its event into the pack's new zone", async () => {
  const { packId, store } = await openLeaderStore()
  store.dispatch(saveChanges(changes))

  await store.dispatch(updatePack(packId, { ...PACK_INPUT, timeZone: NEW_ZONE }))

  expect(getStartTime(store)).toBe('19:30')
})

test("a linked meeting follows its event into this phone's new zone", async () => {
  const store = await openTestStore()
  store.dispatch(saveChanges(changes))

  store.dispatch(localProfileChanged({ timeZone: NEW_ZONE }))

  expect(getStartTime(store)).toBe('19:30')
})

test('a linked meeting follows its event when uploaded to a pack in another zone', async () => {
  const { packId, store } = await openLeaderStore()
  await store.dispatch(updatePack(packId, { ...PACK_INPUT, timeZone: NEW_ZONE }))
  store.dispatch(editMade({ packId: null, changes }))

  store.dispatch(uploadLocalRecords(packId))

  expect(getStartTime(store)).toBe('19:30')
})
