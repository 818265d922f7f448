import { buildScout } from '../../dev/seeding/records'
import { type Rank, RANKS } from '../../src/domain/dens/ranks'
import { listRankAdventures } from '../../src/domain/progress/advancements'
import { listRequirements } from '../../src/domain/progress/requirements'
import { buildCreate } from '../../src/domain/records/changes'
import { addDen } from '../../src/redux/dens/denThunks'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { creditRequirements } from '../../src/redux/progress/progressThunks'
import { openTestStore } from './testStore'

export const COMPLETION_DATE = '2027-09-16'

/** Opens a store with a den for each rank in `firstNames`, whose one scout has completed Bobcat. */
export async function openCompletedDens(firstNames: Partial<Record<Rank, string>>) {
  const store = await openTestStore()
  const denIds: Partial<Record<Rank, string>> = {}
  for (const rank of RANKS.filter((candidate) => candidate in firstNames)) {
    const denId = store.dispatch(addDen({ label: '', rank }, COMPLETION_DATE))!
    const scout = buildScout({ denId, firstName: firstNames[rank], lastInitial: 'R' })
    const bobcat = listRankAdventures(rank).find(({ name }) => name === 'Bobcat')!
    store.dispatch(saveChanges([buildCreate('scout', scout)]))
    store.dispatch(creditRequirements([scout.id], listRequirements(bobcat), COMPLETION_DATE))
    denIds[rank] = denId
  }
  return { denIds, store }
}
