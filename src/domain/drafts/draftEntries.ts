import type { CalendarEntry } from '../calendar/calendarEntries'
import type { LocalDateTime } from '../time/localTime'
import type { DraftKind } from './draftTemplates'

/** Returns the entries that a draft can be about, nearest first. `entries` is in order of start. */
export function listDraftEntries(
  kind: DraftKind,
  entries: readonly CalendarEntry[],
  now: LocalDateTime,
): CalendarEntry[] {
  // A meeting without an event is private to the leaders.
  const candidates = entries
    .filter(({ type }) => type !== 'meeting')
    .filter(({ isCanceled }) => kind === 'cancellation' || !isCanceled)
  return kind === 'thanks'
    ? candidates.filter((entry) => hasStarted(entry, now)).reverse()
    : candidates.filter(({ lastDate }) => lastDate >= now.date)
}

/** Returns the entry that a new draft is filled in from. */
export function findDefaultEntry(
  kind: DraftKind,
  entries: readonly CalendarEntry[],
  now: LocalDateTime,
  hasOpenJobs: (eventId: string) => boolean,
): CalendarEntry | undefined {
  const candidates = listDraftEntries(kind, entries, now)
  const futureEntries = candidates.filter((entry) => !hasStarted(entry, now))
  switch (kind) {
    case 'campout':
      return futureEntries.find(({ type }) => type === 'campout')
    case 'cancellation':
      return candidates.find(({ isCanceled }) => isCanceled) ?? futureEntries[0]
    case 'thanks':
      return candidates[0]
    case 'volunteers':
      return futureEntries.find(({ id }) => hasOpenJobs(id)) ?? futureEntries[0]
    case 'welcome':
      return futureEntries.find(({ denIds }) => denIds.length === 0)
    default:
      return futureEntries[0]
  }
}

function hasStarted({ startDate, startTime }: CalendarEntry, now: LocalDateTime): boolean {
  return startDate === now.date ? startTime <= now.time : startDate < now.date
}
