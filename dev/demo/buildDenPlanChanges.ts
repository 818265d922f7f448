import { listPlans } from '../../src/domain/adventures/adventurePlans'
import { convertToLocalTimes, shiftEventTimes } from '../../src/domain/calendar/eventTimes'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import { addDays, DAY_MINUTES } from '../../src/domain/time/localTime'
import type { Event, Pack } from '../../src/generated/api'
import { buildDen } from '../seeding/dens'
import { buildPlanMeeting } from '../seeding/progress'
import { buildEvent } from '../seeding/records'

const DAYS_BETWEEN_MEETINGS = 14

/** Follows the Wolves' next meeting with a built-in adventure plan, then a date without a plan. */
export function buildDenPlanChanges(wolfEvent: Event, pack: Pack): Change[] {
  const { timeZone } = pack
  const { denIds, location, type } = wolfEvent
  const { changes } = buildPlanMeeting({
    date: addDays(convertToLocalTimes(wolfEvent, timeZone).startDate, DAYS_BETWEEN_MEETINGS),
    dens: [buildDen('Wolf', pack)],
    plan: listPlans('council-fire')[0]!,
    timeZone,
  })
  const times = shiftEventTimes(wolfEvent, 2 * DAYS_BETWEEN_MEETINGS * DAY_MINUTES, timeZone)
  const unplannedEvent = buildEvent({ ...times, denIds, location, title: 'Wolf Den Meeting', type })
  return [...changes, buildCreate('event', unplannedEvent)]
}
