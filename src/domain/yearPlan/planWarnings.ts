import { findLocationConflicts } from '../calendar/locations'
import { countDaysBetween, type LocalDate } from '../time/localTime'
import { getLeadDays, isEarlierPart } from './adventureParts'
import { calculatePlanTimes, type ScheduledPlan, type YearSchedule } from './scheduleYear'
import { findSeasonWarning, type SeasonWarning } from './seasons'
import type { YearContext } from './yearContext'

/** `title` is that of the other plan or event that the warning is about. */
export type PlanWarning = {
  kind: 'locationInUse' | 'needsDerby' | 'outOfOrder' | 'shortNotice' | SeasonWarning
  title?: string
}

/** Returns the most serious problem with a plan's date. */
export function findPlanWarning(
  scheduledPlan: ScheduledPlan,
  { context, schedule, today }: { context: YearContext; schedule: YearSchedule; today: LocalDate },
): PlanWarning | undefined {
  const { isMeetingNight, part, slot } = scheduledPlan
  const { season, setting } = part.plan
  const prerequisite = schedule.plans.find(
    (other) => isEarlierPart(other.part, part) && other.slot.date > slot.date,
  )
  if (prerequisite) {
    return { kind: 'outOfOrder', title: prerequisite.part.plan.title }
  }
  const booking = {
    ...calculatePlanTimes(scheduledPlan),
    id: slot.eventId,
    location: slot.location,
  }
  const [conflict] = setting === 'meeting' ? findLocationConflicts(context.entries, booking) : []
  if (conflict) {
    return { kind: 'locationInUse', title: conflict.title }
  }
  const seasonWarning = findSeasonWarning(season, slot.date)
  if (seasonWarning) {
    return { kind: seasonWarning }
  }
  if (season === 'derby' && setting === 'outing' && isMeetingNight) {
    return { kind: 'needsDerby' }
  }
  return countDaysBetween(today, slot.date) < getLeadDays(part.plan)
    ? { kind: 'shortNotice' }
    : undefined
}
