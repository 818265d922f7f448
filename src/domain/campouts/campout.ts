import type { Campout } from '../../generated/api'
import { createEventDraft, type EventDraft } from '../calendar/eventDraft'
import { buildRecord } from '../records/buildRecord'
import { splitLines } from '../text'
import { addDays, findNextWeekday, type LocalDate } from '../time/localTime'

const SATURDAY = 6
const OVERNIGHT_TIMES = { startTime: '10:00', endTime: '11:00' }

/** A campout has its event's id, so two leaders who start it offline create one record. */
export function createCampoutRecord(eventId: string): Campout {
  return buildRecord('campout', { id: eventId, eventId })
}

/** Describes an overnight event that starts on the first Saturday after `today`. */
export function createCampoutEventDraft(today: LocalDate): EventDraft {
  const startDate = findNextWeekday(addDays(today, 1), SATURDAY)
  return {
    ...createEventDraft(startDate),
    type: 'campout',
    times: { ...OVERNIGHT_TIMES, isAllDay: false, startDate, endDate: addDays(startDate, 1) },
  }
}

/** Returns one driver for each line of `text` that is not blank. */
export function parseDrivers(text: string): string[] {
  return splitLines(text)
}
