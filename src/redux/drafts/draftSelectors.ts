import type { CalendarEntry, CalendarEvent } from '../../domain/calendar/calendarEntries'
import { type DatedDen, listDens } from '../../domain/dens/denDirectory'
import { selectCalendarEvent } from '../calendar/calendarSelectors'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectRecordsBy } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** What a draft may read about an entry. The type omits the notes, which are for leaders. */
export type DraftSource = {
  dens: DatedDen[]
  entry?: CalendarEntry
  event?: CalendarEvent
  tasks: string[]
}

export function selectDraftSource(state: RootState, entry: CalendarEntry | undefined): DraftSource {
  if (!entry) {
    return { dens: [], tasks: [] }
  }
  const sheets = selectRecordsBy(state, 'signupSheet', 'eventId', entry.id)
  return {
    dens: listDens(selectDenDirectory(state), entry.denIds, entry.startDate),
    entry,
    event: selectCalendarEvent(state, entry.id),
    tasks: sheets.map(({ item }) => item).sort(),
  }
}
