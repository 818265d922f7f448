import type { Member, RespondingHousehold, Scout } from '../../generated/api'
import {
  type DatedDen,
  type DenDirectory,
  describeDen,
  findDen,
  listActiveDens,
} from '../dens/denDirectory'
import { listHouseholdDenIds } from '../dens/householdDens'
import { getProgramYearStart } from '../dens/programYear'
import { isVolunteer } from '../members/permissions'
import type { LocalDate } from '../time/localTime'

export type DenTransition = { den: DatedDen; nextDen: DatedDen; scoutCount: number }

/** Lists what each den that had a rank in the previous program year becomes in `year`. */
export function listDenTransitions(
  directory: DenDirectory,
  scouts: readonly Scout[],
  year: number,
): DenTransition[] {
  const { yearStartMonth } = directory
  return listActiveDens(directory, getProgramYearStart(year - 1, yearStartMonth))
    .filter(({ rank }) => rank)
    .map((den) => ({
      den,
      nextDen: describeDen(den, getProgramYearStart(year, yearStartMonth), yearStartMonth),
      scoutCount: scouts.filter(({ denId }) => denId === den.id).length,
    }))
}

export function hasLionDen(directory: DenDirectory, year: number): boolean {
  const yearStart = getProgramYearStart(year, directory.yearStartMonth)
  return listActiveDens(directory, yearStart).some(({ rank }) => rank === 'lion')
}

/** True if the household has dens, and all of them have finished Arrow of Light before `date`. */
export function hasCrossedOver(
  { dens }: Pick<RespondingHousehold, 'dens'>,
  directory: DenDirectory,
  date: LocalDate,
): boolean {
  const datedDens = listHouseholdDenIds(dens).map((denId) => findDen(directory, denId, date))
  return (
    datedDens.length > 0 &&
    datedDens.every((den) => den?.status === 'ended' && den.boundary.rank === 'arrow_of_light')
  )
}

/** Lists the households that cross over by the start of `year` and have no volunteer `today`. */
export function listDepartingHouseholds(
  {
    households,
    members,
  }: { households: readonly RespondingHousehold[]; members: readonly Member[] },
  directory: DenDirectory,
  { today, year }: { today: LocalDate; year: number },
): RespondingHousehold[] {
  const yearStart = getProgramYearStart(year, directory.yearStartMonth)
  const volunteerHouseholdIds = new Set(
    members
      .filter((member) => isVolunteer(member, directory, today))
      .map(({ householdId }) => householdId),
  )
  return households.filter(
    (household) =>
      !volunteerHouseholdIds.has(household.id) && hasCrossedOver(household, directory, yearStart),
  )
}
