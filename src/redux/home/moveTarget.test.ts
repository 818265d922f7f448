import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildCreate } from '../../domain/records/changes'
import { editMade } from '../planning/planningSlice'
import { selectMoveTarget } from './homeSelectors'

test.each([
  ['a plan', true, buildCreate('meeting', buildMeeting())],
  ['only a withheld event', false, buildCreate('event', buildEvent())],
])('a co-leader whose phone has %s is asked to move it: %s', async (_name, isExpected, create) => {
  const { store } = (await openSyncedPack([])).device

  store.dispatch(editMade({ packId: null, changes: [create] }))

  expect(selectMoveTarget(store.getState()) !== undefined).toBe(isExpected)
})
