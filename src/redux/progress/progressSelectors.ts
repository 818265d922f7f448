import { createSelector } from '@reduxjs/toolkit'

import { listActiveDens } from '../../domain/dens/denDirectory'
import { getProgramYear, getProgramYearStart } from '../../domain/dens/programYear'
import type { Rank } from '../../domain/dens/ranks'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { isOnRoster } from '../../domain/progress/attendance'
import { listDueAwards } from '../../domain/progress/completions'
import { type DenYear, deriveDenYear } from '../../domain/progress/denYear'
import type { ProgressSource } from '../../domain/progress/progressSource'
import {
  deriveScoutProgress,
  type ScoutAdventure,
  type ScoutProgress,
} from '../../domain/progress/scoutProgress'
import { getRecord } from '../../domain/records/tables'
import type { LocalDate } from '../../domain/time/localTime'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import type { RootState } from '../types'

export const selectProgressSource = createSelector(
  [selectDenDirectory, selectTables, selectTimeZone],
  (directory, tables, timeZone): ProgressSource => ({ directory, tables, timeZone }),
)

/** Takes `(state, denId, programYear)`. A merged den gives the den that it was merged into. */
export const selectDenYear = createSelector(
  [
    selectProgressSource,
    selectMeetings,
    (_state: RootState, denId: string) => denId,
    (_state: RootState, _denId: string, year: number) => year,
  ],
  (source, meetings, denId, year): DenYear | undefined => {
    const currentId = getRecord(source.tables, 'den', denId)?.mergedIntoId ?? denId
    const den = getRecord(source.tables, 'den', currentId)
    return den && deriveDenYear(source, meetings, den, year)
  },
)

/**
 * Returns each den's year that includes `today`, then each den's previous year, with the dens that
 * ended during them. Returns a new array on each call, so use it with useShallowSelector.
 */
export function selectRecentDenYears(state: RootState, today: LocalDate): DenYear[] {
  const directory = selectDenDirectory(state)
  const { yearStartMonth } = directory
  const currentYear = getProgramYear(today, yearStartMonth)
  return [currentYear, currentYear - 1].flatMap((year) =>
    listActiveDens(directory, getProgramYearStart(year, yearStartMonth)).flatMap(
      ({ id }) => selectDenYear(state, id, year) ?? [],
    ),
  )
}

/**
 * Returns what the scouts of the meeting's dens have earned by its date, and no meeting's award list
 * has. Nothing is due at a canceled meeting.
 */
export function selectDueAwards(
  state: RootState,
  { date, event }: ResolvedMeeting,
): ScoutAdventure[] {
  if (event?.canceledAt) {
    return []
  }
  const denIds = event?.denIds ?? []
  return selectRecentDenYears(state, date)
    .filter(({ den }) => denIds.length === 0 || denIds.includes(den.id))
    .flatMap(({ scouts }) => listDueAwards(scouts))
    .filter(({ completedOn, scout }) => completedOn! <= date && isOnRoster(scout, date))
}

/** Takes `(state, scoutId, rank)`. */
export const selectScoutProgress = createSelector(
  [
    selectProgressSource,
    (_state: RootState, scoutId: string) => scoutId,
    (_state: RootState, _scoutId: string, rank: Rank) => rank,
  ],
  (source, scoutId, rank): ScoutProgress | undefined => {
    const scout = getRecord(source.tables, 'scout', scoutId)
    return scout && deriveScoutProgress(source, scout, rank)
  },
)

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectProgressOfScouts(
  state: RootState,
  scoutIds: readonly string[],
  rank: Rank,
): ScoutProgress[] {
  return scoutIds.flatMap((scoutId) => selectScoutProgress(state, scoutId, rank) ?? [])
}
