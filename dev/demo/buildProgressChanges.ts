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
const DAYS_SINCE_OPEN_MEETING = 7
const DAYS_BETWEEN_MEETINGS = 14

const DONE_COUNTS: Record<Rank, number> = {
  lion: 4,
  tiger: 3,
  wolf: 3,
  bear: 4,
  webelos: 2,
  arrow_of_light: 5,
}

/**
 * Returns each den's earlier meetings, of which its last scout missed the second latest. Only the
 * Wolves' latest meeting is not wrapped up.
 */
export function buildProgressChanges(allScouts: readonly Scout[], pack: Pack): Change[] {
  const { id: packId, timeZone, yearStartMonth } = pack
  const source = { directory: { dens: [], packId, yearStartMonth }, tables: {}, timeZone }
  const getDate = (meetingsAgo: number): string =>
    getProgramYearDate(-DAYS_SINCE_LAST_MEETING - meetingsAgo * DAYS_BETWEEN_MEETINGS, timeZone)
  // Early in a program year, scouts have only the requirements that they do at home.
  const haveDensMet = getDate(0) !== getDate(1)
  return RANKS.flatMap((rank) => {
    const den = buildDen(ENGLISH_RANK_NAMES[rank], pack)
    const scouts = allScouts.filter(({ denId }) => denId === den.id)
    const adventures = listAdventures(rank).slice(0, DONE_COUNTS[rank])
    const meetings = adventures
      .flatMap(({ id, name }) =>
        listPlans(id).map((plan) => ({ ...plan, title: `${name}: ${plan.title}` })),
      )
      .reverse()
      .map((plan, index) => {
        const input = { dens: [den], plan, timeZone }
        const attendance = { absentScouts: index === 1 ? scouts.slice(-1) : [], scouts }
        return rank === 'wolf' && index === 0
          ? buildPlanMeeting({
              ...input,
              date: getProgramYearDate(-DAYS_SINCE_OPEN_MEETING, timeZone),
            })
          : buildPlanMeeting({ ...input, attendance, date: getDate(index) })
      })
    const atHome = adventures.flatMap(listRequirements).filter(({ isAtHome }) => isAtHome)
    return [
      ...(haveDensMet ? meetings.flatMap(({ changes }) => changes) : []),
      ...scouts.slice(1).flatMap(({ id }) => buildCreditChanges(source, id, atHome, getDate(0))),
    ]
  })
}
