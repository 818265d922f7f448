import type { CalendarEntry, CalendarEvent } from '../../domain/calendar/calendarEntries'
import { type DatedDen, listDens } from '../../domain/dens/denDirectory'
import { buildWeekAgenda } from '../../domain/drafts/weekAgenda'
import { calculateReplyByDate } from '../../domain/events/replyByDate'
import { countOpenSpots, type ResolvedSheet } from '../../domain/responses/sheets'
import type { LocalDate, LocalDateTime } from '../../domain/time/localTime'
import { selectCalendarEntries, selectCalendarEvent } from '../calendar/calendarSelectors'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { selectRecord } from '../planning/planningSelectors'
import { selectEventSheets } from '../responses/responseSelectors'
import type { RootState } from '../types'

type OpenJob = { openCount: number; sheet: ResolvedSheet }

/** What a draft may read about an entry. The type omits the notes, which are for leaders. */
export type DraftSource = {
  dens: DatedDen[]
  entry: CalendarEntry
  event?: CalendarEvent
  openJobs: OpenJob[]
}

export type WeekSource = {
  deadlines: { date: LocalDate; source: DraftSource }[]
  sources: DraftSource[]
}

export function selectOpenJobs(state: RootState, eventId: string): OpenJob[] {
  return selectEventSheets(state, eventId)
    .map((sheet) => ({
      openCount: countOpenSpots({ cap: sheet.cap, claimCount: sheet.claims.length }),
      sheet,
    }))
    .filter(({ openCount }) => openCount > 0)
}

export function selectDraftSource(state: RootState, entry: CalendarEntry): DraftSource {
  return {
    dens: listDens(selectDenDirectory(state), entry.denIds, entry.startDate),
    entry,
    event: selectCalendarEvent(state, entry.id),
    openJobs: entry.isCanceled ? [] : selectOpenJobs(state, entry.id),
  }
}

export function selectWeekSource(
  state: RootState,
  denId: string | undefined,
  now: LocalDateTime,
): WeekSource {
  function findReplyByDate(eventId: string): LocalDate | null {
    const event = selectRecord(state, 'event', eventId)
    return event ? calculateReplyByDate(event, selectTimeZone(state)) : null
  }

  const agenda = buildWeekAgenda(selectCalendarEntries(state), { denId, findReplyByDate, now })
  return {
    deadlines: agenda.deadlines.map(({ date, entry }) => ({
      date,
      source: selectDraftSource(state, entry),
    })),
    sources: agenda.entries.map((entry) => selectDraftSource(state, entry)),
  }
}
