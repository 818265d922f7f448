import { buildCreate, type Change } from '../../src/domain/records/changes'
import { addDays, findNextWeekday } from '../../src/domain/time/localTime'
import type { Pack } from '../../src/generated/api'
import { getCurrentYear } from '../seeding/dens'
import { buildNoMeetingDate, buildSchoolYearEvents } from '../seeding/packYear'
import { type DemoEvents, getPackNightDate } from './buildEvents'

const MONDAY = 1

/** Fills the program year before and after `events`, and adds a day without school. */
export function buildYearChanges(events: DemoEvents, pack: Pack): Change[] {
  const titles = Object.values(events).map(({ title }) => title)
  const otherEvents = buildSchoolYearEvents(pack, getCurrentYear(pack))
    .filter(({ start }) => start < events.lastPackNight.start || start > events.foodDrive.start)
    .filter(({ title }) => !titles.includes(title))
  const holiday = findNextWeekday(addDays(getPackNightDate(pack.timeZone), 1), MONDAY)
  return [
    ...otherEvents.map((event) => buildCreate('event', event)),
    buildCreate('noMeetingDate', buildNoMeetingDate(holiday)),
  ]
}
