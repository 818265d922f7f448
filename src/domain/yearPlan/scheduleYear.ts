import type { LocalEventTimes } from '../calendar/eventTimes'
import { sortBy } from '../collections'
import { calculateTotalMinutes } from '../meetings/schedule'
import { type LocalDateTime, shiftLocalDateTime } from '../time/localTime'
import { type AdventurePart, isEarlierPart } from './adventureParts'
import { type Assignment, assignSlots } from './assignSlots'
import { assignDerbyParts } from './derby'
import { convertToSlot, listSlots, type Slot } from './slots'
import { DAYTIME_START_TIME, findWeekendSlot } from './weekends'
import { findDerby, type YearContext } from './yearContext'
import type { YearSettings } from './yearSettings'

/** A leader can reorder the plans of meeting nights, but not those of a weekend or the derby. */
export type ScheduledPlan = Assignment & { isMeetingNight: boolean }

export type YearSchedule = {
  /** In date order. */
  plans: ScheduledPlan[]
  skippedSlots: Slot[]
  /** What does not fit by the finish date. Each part needs one more meeting. */
  unscheduledParts: AdventurePart[]
}

/** Gives a date to each open part of the required adventures and the chosen electives. */
export function scheduleYear(
  context: YearContext,
  settings: YearSettings,
  now: LocalDateTime,
): YearSchedule {
  const { electiveIds, finishedAdventureIds } = settings
  const parts = context.openParts.filter(
    ({ adventure: { id, isRequired } }) =>
      (isRequired || electiveIds.includes(id)) && !finishedAdventureIds.includes(id),
  )
  const slots = listSlots(context, settings, now)
  const usableSlots = slots.filter(({ skipReason }) => !skipReason)
  const derby = findDerby(context, settings)
  const { build, race } = derby
    ? assignDerbyParts(parts, usableSlots, convertToSlot(derby, DAYTIME_START_TIME))
    : {}

  // Electives are last in teaching order, so they are the first to be left out.
  const nightParts = parts
    .filter((part) => part.plan.setting !== 'weekend' && part !== race?.part)
    .slice(0, usableSlots.length)
  const fixed = build && nightParts.includes(build.part) ? build : undefined
  const { assignments, skippedSlots } = assignSlots(
    nightParts.filter((part) => part !== fixed?.part),
    slots.filter((slot) => slot !== fixed?.slot),
    now.date,
  )
  const plans = applyPlanOrder(assignments.concat(fixed ?? []), settings.planOrder)

  const isScheduled = (part: AdventurePart): boolean => plans.some((plan) => plan.part === part)
  const isReady = (part: AdventurePart): boolean =>
    parts.filter((other) => isEarlierPart(other, part)).every(isScheduled)
  if (race && isReady(race.part)) {
    plans.push({ ...race, isMeetingNight: false })
  }
  for (const part of parts.filter(({ plan }) => plan.setting === 'weekend').filter(isReady)) {
    const slot = findWeekendSlot(part, plans, { context, settings, today: now.date })
    if (slot) {
      plans.push({ isMeetingNight: false, part, slot })
    }
  }
  return {
    plans: sortByDate(plans),
    skippedSlots,
    unscheduledParts: parts.filter((part) => !isScheduled(part)),
  }
}

/** Returns the times of an event that lasts as long as the plan. */
export function calculatePlanTimes({ part, slot }: Assignment): LocalEventTimes {
  const { date: startDate, startTime } = slot
  const minutes = calculateTotalMinutes(part.plan.blocks)
  const end = shiftLocalDateTime({ date: startDate, time: startTime }, minutes)
  return { isAllDay: false, startDate, startTime, endDate: end.date, endTime: end.time }
}

function applyPlanOrder(
  assignments: readonly Assignment[],
  planOrder: readonly string[],
): ScheduledPlan[] {
  const sortedAssignments = sortByDate(assignments)
  const parts = sortedAssignments.map(({ part }) => part)
  const orderedParts = parts.every(({ plan }) => planOrder.includes(plan.id))
    ? sortBy(parts, ({ plan }) => planOrder.indexOf(plan.id))
    : parts
  return sortedAssignments.map(({ part, slot }, index) => ({
    isMeetingNight: true,
    part: orderedParts[index] ?? part,
    slot,
  }))
}

function sortByDate<Item extends Assignment>(assignments: readonly Item[]): Item[] {
  return sortBy(assignments, ({ slot }) => slot.date)
}
