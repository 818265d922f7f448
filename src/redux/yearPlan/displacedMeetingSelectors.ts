import { findLowerBound } from '../../domain/collections'
import { getProgramYear, getProgramYearStart } from '../../domain/dens/programYear'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { LocalDate } from '../../domain/time/localTime'
import { findDisplacedMeeting } from '../../domain/yearPlan/planShift'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectPackProfile } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** Considers the program year of `today` and later ones. It does not load the built-in content. */
export function selectDisplacedMeeting(
  state: RootState,
  denId: string,
  today: LocalDate,
): ResolvedMeeting | undefined {
  const { yearStartMonth } = selectPackProfile(state)
  const yearStart = getProgramYearStart(getProgramYear(today, yearStartMonth), yearStartMonth)
  const meetings = selectMeetings(state)
  const denMeetings = meetings
    .slice(findLowerBound(meetings, ({ date }) => date < yearStart))
    .filter(({ event }) => event?.denIds.includes(denId))
  return findDisplacedMeeting(selectTables(state), denMeetings, today)
}
