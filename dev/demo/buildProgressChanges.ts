import { listPlans } from '../../src/domain/adventures/adventurePlans'
import { listAdventures } from '../../src/domain/adventures/adventures'
import { ENGLISH_RANK_NAMES, type Rank, RANKS } from '../../src/domain/dens/ranks'
import { buildCreditChanges } from '../../src/domain/progress/progressChanges'
import { listRequirements } from '../../src/domain/progress/requirements'
import type { Change } from '../../src/domain/records/changes'
import type { Pack, Scout } from '../../src/generated/api'
import { buildDen } from '../seeding/dens'
import { buildPlanMeeting, getProgramYearDate } from '../seeding/progress'

const DAYS_SINCE_LAST_MEETING = 35
const DAYS_BETWEEN_MEETINGS = 14

const DONE_COUNTS: Record<Rank, number> = {
  lion: 4,
  tiger: 3,
  wolf: 3,
  bear: 4,
  webelos: 2,
  arrow_of_light: 5,
}

/** Returns each den's earlier meetings, wrapped up. The den's last scout missed the latest one. */
export function buildProgressChanges(allScouts: readonly Scout[], pack: Pack): Change[] {
  const { id: packId, timeZone, yearStartMonth } = pack
  const source = { directory: { dens: [], packId, yearStartMonth }, tables: {}, timeZone }
  const getDate = (meetingsAgo: number): string =>
    getProgramYearDate(-DAYS_SINCE_LAST_MEETING - meetingsAgo * DAYS_BETWEEN_MEETINGS, timeZone)
  // Early in a program year, no den has met yet.
  if (getDate(0) === getDate(1)) {
    return []
  }
  return RANKS.flatMap((rank) => {
    const den = buildDen(ENGLISH_RANK_NAMES[rank], pack)
    const scouts = allScouts.filter(({ denId }) => denId === den.id)
    const adventures = listAdventures(rank).slice(0, DONE_COUNTS[rank])
    const meetings = adventures
      .flatMap(({ id }) => listPlans(id))
      .reverse()
      .map((plan, index) =>
        buildPlanMeeting({
          attendance: { absentScouts: index === 0 ? scouts.slice(-1) : [], scouts },
          date: getDate(index),
          dens: [den],
          plan,
          timeZone,
        }),
      )
    const atHome = adventures.flatMap(listRequirements).filter(({ isAtHome }) => isAtHome)
    return [
      ...meetings.flatMap(({ changes }) => changes),
      ...scouts.slice(1).flatMap(({ id }) => buildCreditChanges(source, id, atHome, getDate(0))),
    ]
  })
}
