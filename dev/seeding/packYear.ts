import { v4 as createUuid } from 'uuid'

import { createEventDraft } from '../../src/domain/calendar/eventDraft'
import { createEventRecord } from '../../src/domain/calendar/eventEdits'
import {
  DEFAULT_STARTER_SETTINGS,
  proposeStarterEvents,
} from '../../src/domain/packYear/starterYear'
import type { LocalDate } from '../../src/domain/time/localTime'
import type { Event, NoMeetingDate, Pack } from '../../src/generated/api'
import packYear from '../../src/global/translations/en/packYear.json'
import { PACK_INPUT } from './TestApi'

/** Returns the starter year's events from September on, under random ids. */
export function buildSchoolYearEvents(pack: Pack, year: number): Event[] {
  const { id: packId, timeZone, yearStartMonth } = pack
  const directory = { dens: [], packId, yearStartMonth }
  const context = { directory, entries: [], tables: {}, timeZone, today: `${year}-09-01`, year }
  const settings = { ...DEFAULT_STARTER_SETTINGS, location: 'School gym' }
  return proposeStarterEvents(settings, context, (key) => packYear.starter.titles[key]).map(
    ({ draft }) => createEventRecord(draft, timeZone),
  )
}

/** Builds an event from 6:30 to 7:30 PM, Chicago time. */
export function buildEventOn(date: LocalDate, values: Partial<Event> = {}): Event {
  const event = createEventRecord(createEventDraft(date), PACK_INPUT.timeZone)
  return { ...event, title: 'Food Drive', type: 'other', ...values }
}

export function buildNoMeetingDate(
  startDate: LocalDate,
  values: Partial<NoMeetingDate> = {},
): NoMeetingDate {
  return { id: createUuid(), label: 'No school', startDate, endDate: startDate, ...values }
}
