import { convertToLocalTimes } from '../../src/domain/calendar/eventTimes'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import { findNextWeekday } from '../../src/domain/time/localTime'
import type { Pack } from '../../src/generated/api'
import { getCurrentYear } from '../seeding/dens'
import { buildNoMeetingDate, buildSchoolYearEvents } from '../seeding/packYear'
import type { DemoEvents } from './buildEvents'

const MONDAY = 1

/** Fills the program year before and after `events`, and adds a day without school. */
export function buildYearChanges(events: DemoEvents, pack: Pack): Change[] {
  const titles = Object.values(events).map(({ title }) => title)
  const otherEvents = buildSchoolYearEvents(pack, getCurrentYear(pack))
    .filter(({ start }) => start < events.lastPackNight.start || start > events.foodDrive.end)
    .filter(({ title }) => !titles.includes(title))
  const holiday = findNextWeekday(
    convertToLocalTimes(events.derby, pack.timeZone).startDate,
    MONDAY,
  )
  return [
    ...otherEvents.map((event) => buildCreate('event', event)),
    buildCreate('noMeetingDate', buildNoMeetingDate(holiday)),
  ]
}
