import { createSelector } from '@reduxjs/toolkit'

import { findStrayAwards } from '../../domain/awards/strayAwards'
import { type ResolvedMeeting, resolveMeetings, sortMeetings } from '../../domain/meetings/meeting'
import { buildRecord } from '../../domain/records/buildRecord'
import { buildCreate, type Change } from '../../domain/records/changes'
import { deriveAvailableId } from '../../domain/records/deriveId'
import { getRecord, type Tables } from '../../domain/records/tables'
import type { LocalDate } from '../../domain/time/localTime'
import type { AwardItem, Scout } from '../../generated/api'
import { selectUnplannedEntries } from '../calendar/calendarSelectors'
import { selectUpcomingMeetings } from '../meetings/meetingSelectors'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import type { RootState } from '../types'
import { selectPendingAwards } from './awardSelectors'

/**
 * Takes `(state, today)`. Returns the upcoming meetings, and an unsaved one for each pack night that
 * has no plan. Its id is derived, so the awards of two leaders who are offline share one meeting.
 * That meeting is omitted once the pack night also has a plan.
 */
const selectTargetMeetings = createSelector(
  [selectUpcomingMeetings, selectUnplannedEntries, selectTables, selectPackProfile],
  (meetings, unplannedEntries, tables, { id: packId, timeZone }) => {
    const isTaken = (id: string): boolean => Boolean(getRecord(tables, 'meeting', id))
    const unsavedRecords = unplannedEntries
      .filter(({ isAllDay, type }) => type === 'pack_night' && !isAllDay)
      .map(({ id: eventId }) =>
        buildRecord('meeting', {
          eventId,
          id: deriveAvailableId(packId, ['awardMeeting', eventId], isTaken),
        }),
      )
    const storedTargets = meetings.filter(
      ({ event, id }) => !event || findStrayAwards(tables, event)?.source.id !== id,
    )
    return sortMeetings([...storedTargets, ...resolveMeetings(tables, unsavedRecords, timeZone)])
  },
)

/** Creates a meeting that the selectors below returned, if it is unsaved. */
export function buildTargetCreates(tables: Tables, { id, record }: ResolvedMeeting): Change[] {
  return getRecord(tables, 'meeting', id) ? [] : [buildCreate('meeting', record)]
}

/**
 * Returns the upcoming meetings that all of `scouts` attend: the next pack night, then the others in
 * date order. It returns a new array on each call, so use it with useShallowSelector.
 */
export function selectAwardMeetings(
  state: RootState,
  scouts: readonly Scout[],
  today: LocalDate,
): ResolvedMeeting[] {
  const meetings = selectTargetMeetings(state, today).filter((meeting) =>
    includesScouts(meeting, scouts),
  )
  return moveToFront(
    meetings,
    meetings.find(({ event }) => event?.type === 'pack_night'),
  )
}

/** Returns the meetings to which `awards` can move: the default first, then in date order. */
export function selectCarryOverTargets(
  state: RootState,
  source: ResolvedMeeting,
  today: LocalDate,
  awards: readonly AwardItem[] = selectPendingAwards(state, source.id),
): ResolvedMeeting[] {
  return moveToFront(
    selectLaterMeetings(state, source, today),
    selectDefaultAwardTarget(state, source, today, awards),
  )
}

/** Returns the earliest later meeting that includes the den of every recipient of `awards`. */
export function selectDefaultAwardTarget(
  state: RootState,
  source: ResolvedMeeting,
  today: LocalDate,
  awards: readonly AwardItem[],
): ResolvedMeeting | undefined {
  const scouts = awards.flatMap(({ scoutId }) => selectRecord(state, 'scout', scoutId) ?? [])
  return selectLaterMeetings(state, source, today).find((meeting) =>
    includesScouts(meeting, scouts),
  )
}

function selectLaterMeetings(
  state: RootState,
  source: ResolvedMeeting,
  today: LocalDate,
): ResolvedMeeting[] {
  return selectTargetMeetings(state, today).filter(
    ({ date, id }) => id !== source.id && date >= source.date,
  )
}

function includesScouts({ event }: ResolvedMeeting, scouts: readonly Scout[]): boolean {
  return !event?.denIds.length || scouts.every(({ denId }) => denId && event.denIds.includes(denId))
}

function moveToFront(
  meetings: ResolvedMeeting[],
  first: ResolvedMeeting | undefined,
): ResolvedMeeting[] {
  return first ? [first, ...meetings.filter((meeting) => meeting !== first)] : meetings
}
