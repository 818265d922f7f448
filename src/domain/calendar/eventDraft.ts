import type { Event, Meeting } from '../../generated/api'
import { type LocalDate, shiftLocalDateTime } from '../time/localTime'
import { convertToLocalTimes, type LocalEventTimes } from './eventTimes'

const DEFAULT_CLOCK_TIMES = { startTime: '18:30', endTime: '19:30' }
const DEFAULT_DURATION_MINUTES = 60

/** The fields of an event that its editor changes. */
export type EventDraft = Pick<
  Event,
  'dens' | 'familyDetails' | 'location' | 'notes' | 'title' | 'type'
> & { times: LocalEventTimes }

export function createEventDraft(date: LocalDate): EventDraft {
  return {
    type: 'den_meeting',
    title: '',
    times: { ...DEFAULT_CLOCK_TIMES, isAllDay: false, startDate: date, endDate: date },
    location: '',
    dens: [],
    familyDetails: '',
    notes: '',
  }
}

/** An all-day event gets default clock times, which apply if "All day" is turned off. */
export function convertToDraft(event: Event, timeZone: string): EventDraft {
  const { dens, familyDetails, location, notes, title, type } = event
  const localTimes = convertToLocalTimes(event, timeZone)
  const times = event.isAllDay ? { ...localTimes, ...DEFAULT_CLOCK_TIMES } : localTimes
  return { type, title, times, location, dens, familyDetails, notes }
}

/** Describes the event of a meeting that lasts `minutes`. It copies none of the meeting's notes. */
export function createMeetingEventDraft(
  meeting: Meeting,
  minutes: number,
  dens: string[],
): EventDraft {
  const { date, startTime, title } = meeting
  const end = shiftLocalDateTime({ date, time: startTime }, minutes || DEFAULT_DURATION_MINUTES)
  return {
    ...createEventDraft(date),
    type: dens.length > 0 ? 'den_meeting' : 'pack_night',
    title,
    times: { isAllDay: false, startDate: date, startTime, endDate: end.date, endTime: end.time },
    dens,
  }
}
