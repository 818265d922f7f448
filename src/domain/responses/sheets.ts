import type { FamilySheet, SignupSheet } from '../../generated/api'
import { type CalendarEntry, isUpcomingEvent } from '../calendar/calendarEntries'
import type { EventTimes } from '../calendar/eventTimes'
import { createComparator, groupBy } from '../collections'
import { MAX_SHEET_CAP, MIN_SHEET_CAP } from '../limits'
import { normalizeText } from '../text'
import type { LocalDateTime } from '../time/localTime'
import {
  areShiftsOverlapping,
  calculateShift,
  getShiftOffsets,
  hasShiftEnded,
  type SheetTimes,
  type Shift,
} from './shifts'

type SheetFields = SheetTimes & Pick<SignupSheet, 'eventId' | 'id' | 'item'>

export type ResolvedSheet<Sheet = SheetFields> = Sheet & { shift: Shift | null }
export type ResolvedFamilySheet = ResolvedSheet<FamilySheet>
export type EventSheet<Sheet> = { event: CalendarEntry; sheet: Sheet }

/** `item` is the job whose shifts `sheets` are, or null for the event's remaining sheets. */
type SheetGroup<Sheet> = { item: string | null; sheets: Sheet[] }

export function countOpenSpots(sheet: Pick<FamilySheet, 'cap' | 'claimCount'>): number {
  return Math.max(sheet.cap - sheet.claimCount, 0)
}

/** Within an event, shifts sort by time, before the other sheets. */
export const compareSheets = createComparator<SheetFields>(
  ({ eventId }) => eventId,
  ({ startOffsetMinutes }) => startOffsetMinutes ?? Infinity,
  ({ item }) => padNumbers(normalizeText(item)),
  ({ id }) => id,
)

/** Derives each sheet's shift, and sorts the sheets. */
export function resolveSheets<Sheet extends SheetFields>(
  sheets: readonly Sheet[],
  findEvent: (eventId: string) => EventTimes | undefined,
  timeZone: string,
): ResolvedSheet<Sheet>[] {
  return [...sheets].sort(compareSheets).map((sheet) => {
    const offsets = getShiftOffsets(sheet)
    const event = findEvent(sheet.eventId)
    return { ...sheet, shift: offsets && event ? calculateShift(offsets, event, timeZone) : null }
  })
}

/** A shift closes at its own end, which for a cleanup crew is after that of `event`. */
export function isSheetOpen(
  { shift }: ResolvedSheet,
  event: CalendarEntry,
  now: LocalDateTime,
): boolean {
  return shift ? !event.isCanceled && !hasShiftEnded(shift, now) : isUpcomingEvent(event, now)
}

/** Returns the open sheets of `events`, in order. A full sheet is included. */
export function listOpenSheets<Sheet extends ResolvedSheet>(
  events: readonly CalendarEntry[],
  sheetsByEventId: ReadonlyMap<string, Sheet[]>,
  now: LocalDateTime,
): EventSheet<Sheet>[] {
  return events.flatMap((event) =>
    (sheetsByEventId.get(event.id) ?? [])
      .filter((sheet) => isSheetOpen(sheet, event, now))
      .map((sheet) => ({ event, sheet })),
  )
}

/** Groups one event's sheets: each job that has several shifts, then the remaining sheets. */
export function groupSheets<Sheet extends ResolvedSheet>(
  sheets: readonly Sheet[],
): SheetGroup<Sheet>[] {
  const shifts = sheets.filter(({ shift }) => shift !== null)
  const jobs = [...groupBy(shifts, ({ item }) => item)]
    .map(([item, jobSheets]) => ({ item, sheets: jobSheets }))
    .filter((job) => job.sheets.length > 1)
  const otherSheets = sheets.filter((sheet) => !jobs.some((job) => job.sheets.includes(sheet)))
  return otherSheets.length > 0 ? [...jobs, { item: null, sheets: otherSheets }] : jobs
}

/** Returns the first of `otherSheets` whose shift overlaps that of `sheet`. */
export function findOverlappingSheet<Sheet extends ResolvedSheet>(
  { id, shift }: ResolvedSheet,
  otherSheets: readonly Sheet[],
): Sheet | undefined {
  return otherSheets.find(
    (other) => other.id !== id && shift && other.shift && areShiftsOverlapping(shift, other.shift),
  )
}

/** True if the user can take a spot, or holds one to release. */
export function canToggleClaim(sheet: FamilySheet): boolean {
  return sheet.hasOwnClaim || countOpenSpots(sheet) > 0
}

export function findCapError(
  cap: number,
  claimCount: number,
): 'belowClaims' | 'outOfRange' | undefined {
  if (!(cap >= MIN_SHEET_CAP && cap <= MAX_SHEET_CAP)) {
    return 'outOfRange'
  }
  return cap < claimCount ? 'belowClaims' : undefined
}

/** Makes "8:30" sort before "10:00", and "Lane 2" before "Lane 10". */
function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(6, '0'))
}
