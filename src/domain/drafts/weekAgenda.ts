import { type CalendarEntry, filterEntries, isUpcomingEvent } from '../calendar/calendarEntries'
import { sortBy } from '../collections'
import { addDays, type LocalDate, type LocalDateTime } from '../time/localTime'

const AGENDA_DAY_COUNT = 14

type ReplyDeadline = { date: LocalDate; entry: CalendarEntry }
type WeekAgenda = { deadlines: ReplyDeadline[]; entries: CalendarEntry[] }

type Options = {
  /** Undefined for the whole pack. */
  denId: string | undefined
  findReplyByDate: (eventId: string) => LocalDate | null
  now: LocalDateTime
}

/** The events and reply-by dates of the next 14 days. Canceled events are included. */
export function buildWeekAgenda(
  entries: readonly CalendarEntry[],
  { denId, findReplyByDate, now }: Options,
): WeekAgenda {
  const lastDate = addDays(now.date, AGENDA_DAY_COUNT)
  const comingEntries = filterEntries(entries, { denIds: denId ? [denId] : [], types: [] }).filter(
    (entry) => isUpcomingEvent({ ...entry, isCanceled: false }, now),
  )
  const deadlines = comingEntries.flatMap((entry) => {
    const date = entry.isCanceled ? null : findReplyByDate(entry.id)
    return date && date >= now.date && date <= lastDate ? [{ date, entry }] : []
  })
  return {
    deadlines: sortBy(deadlines, ({ date }) => date),
    entries: comingEntries.filter(({ startDate }) => startDate <= lastDate),
  }
}
