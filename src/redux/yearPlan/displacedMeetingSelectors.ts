import { lruMemoize } from '@reduxjs/toolkit'

import { getProgramYear } from '../../domain/dens/programYear'
import {
  compareMeetings,
  type ResolvedMeeting,
  resolveMeetings,
} from '../../domain/meetings/meeting'
import { createSortedView } from '../../domain/records/createSortedView'
import { findRecords } from '../../domain/records/tables'
import type { LocalDate } from '../../domain/time/localTime'
import { listDisplacedMeetings } from '../../domain/yearPlan/planShift'
import { selectHasDenMet } from '../meetings/meetingSelectors'
import { selectPackProfile } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** Lists the meetings of each event that has a displaced plan. */
const getDisplacedMeetingView = lruMemoize((timeZone: string) =>
  createSortedView(
    (readRecords, tables) =>
      resolveMeetings(tables, readRecords('meeting'), timeZone).filter(
        ({ event }) => event && listDisplacedMeetings(tables, event).length > 0,
      ),
    compareMeetings,
    (readRecords, tables) =>
      readRecords('meeting')
        .flatMap(({ eventId }) => eventId ?? [])
        .concat(readRecords('event').map(({ id }) => id))
        .flatMap((eventId) => findRecords(tables, 'meeting', 'eventId', eventId))
        .map(({ id }) => id),
  ),
)

/**
 * Returns the den's first meeting that needs another date, in the program year of `today` or later.
 * A past one counts until the den has met again. It does not load the built-in content.
 */
export function selectDisplacedMeeting(
  state: RootState,
  denId: string,
  today: LocalDate,
): ResolvedMeeting | undefined {
  const { timeZone, yearStartMonth } = selectPackProfile(state)
  const listMeetings = getDisplacedMeetingView(timeZone)
  return listMeetings(selectTables(state))
    .filter(({ event }) => event?.denIds.includes(denId))
    .filter(
      ({ date }) => getProgramYear(date, yearStartMonth) >= getProgramYear(today, yearStartMonth),
    )
    .find(({ date }) => !selectHasDenMet(state, denId, date, today))
}
