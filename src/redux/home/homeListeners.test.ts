import { v4 as createUuid } from 'uuid'

import { buildDen } from '../../../dev/seeding/dens'
import { flushStore } from '../../../test/support/flushStore'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { openTestStore } from '../../../test/support/testStore'
import { buildRecord } from '../../domain/records/buildRecord'
import { buildCreate } from '../../domain/records/changes'
import { selectActiveMembership } from '../packs/packSelectors'
import { editMade } from '../planning/planningSlice'
import { moveLocalRecords } from '../sync/moveLocalRecords'

jest.useFakeTimers()

test('a member leads the den of a planned year whose move ends after a restart', async () => {
  const { leader, packId, services, store } = await openColeaderStore()
  const den = buildDen('Tiger')
  const choice = buildRecord('denAdventure', {
    adventureId: 'tiger-tag',
    denId: den.id,
    id: createUuid(),
  })
  const changes = [buildCreate('den', den), buildCreate('denAdventure', choice)]
  store.dispatch(editMade({ packId: null, changes }))
  store.dispatch((_dispatch, _getState, { tasks }) => tasks.stopTasks())
  await Promise.all([store.dispatch(moveLocalRecords(packId)), jest.advanceTimersByTimeAsync(100)])
  await flushStore(store)

  const restartedStore = await openTestStore(services)
  await jest.advanceTimersByTimeAsync(5000)

  expect(selectActiveMembership(restartedStore.getState()).ledDenIds).toEqual([
    buildDen('Tiger', leader.membership.pack).id,
  ])
})
