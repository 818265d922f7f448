import type { Event } from '../../generated/api'
import {
  addDays,
  type ClockTime,
  countMinutesBetween,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime'
import {
  convertToLocalTimes,
  type EventTimes,
  type LocalEventTimes,
  moveToDate,
} from './eventTimes'

export const DEFAULT_START_TIME = '18:30'
const DEFAULT_CLOCK_TIMES = { startTime: DEFAULT_START_TIME, endTime: '19:30' }
// A nearer start would pass while the leader fills in the form.
const MIN_LEAD_MINUTES = 15

/** The fields of an event that its editor changes. */
export type EventDraft = Pick<
  Event,
  'denIds' | 'familyDetails' | 'location' | 'notes' | 'title' | 'type'
> & { times: LocalEventTimes }

/** Returns the default date of a new event or meeting: today if `startTime` is ahead, or tomorrow. */
export function getDefaultDate(
  now: LocalDateTime,
  startTime: ClockTime = DEFAULT_START_TIME,
): LocalDate {
  const leadMinutes = countMinutesBetween(now, { date: now.date, time: startTime })
  return leadMinutes >= MIN_LEAD_MINUTES ? now.date : addDays(now.date, 1)
}

/** Moves a draft whose start has passed, or is about to, to the default date. */
export function moveToFuture(draft: EventDraft, now: LocalDateTime): EventDraft {
  const date = getDefaultDate(now, draft.times.startTime)
  return draft.times.startDate < date ? { ...draft, times: moveToDate(draft.times, date) } : draft
}

export function createEventDraft(date: LocalDate): EventDraft {
  return {
    type: 'den_meeting',
    title: '',
    times: { ...DEFAULT_CLOCK_TIMES, isAllDay: false, startDate: date, endDate: date },
    location: '',
    denIds: [],
    familyDetails: '',
    notes: '',
  }
}

/** An all-day event gets default clock times, which apply if "All day" is turned off. */
export function convertToDraft(
  event: EventTimes & Omit<EventDraft, 'times'>,
  timeZone: string,
): EventDraft {
  const { denIds, familyDetails, location, notes, title, type } = event
  const localTimes = convertToLocalTimes(event, timeZone)
  const times = event.isAllDay ? { ...localTimes, ...DEFAULT_CLOCK_TIMES } : localTimes
  return { type, title, times, location, denIds, familyDetails, notes }
}
