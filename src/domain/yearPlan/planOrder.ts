import type { ScheduledPlan, YearSchedule } from './scheduleYear'

export function listMovablePlans({ plans }: YearSchedule): ScheduledPlan[] {
  return plans.filter(({ isMeetingNight }) => isMeetingNight)
}

/** Returns the `planOrder` in which `plan` has `toIndex` among the movable plans. */
export function movePlan(schedule: YearSchedule, plan: ScheduledPlan, toIndex: number): string[] {
  const plans = listMovablePlans(schedule).filter((other) => other !== plan)
  plans.splice(Math.max(toIndex, 0), 0, plan)
  return plans.map(getPlanId)
}

/** Returns the `planOrder` in which two plans have each other's date. */
export function swapPlans(
  schedule: YearSchedule,
  plan: ScheduledPlan,
  otherPlan: ScheduledPlan,
): string[] {
  const replacements = new Map([
    [plan, otherPlan],
    [otherPlan, plan],
  ])
  return listMovablePlans(schedule).map((entry) => getPlanId(replacements.get(entry) ?? entry))
}

function getPlanId({ part }: ScheduledPlan): string {
  return part.plan.id
}
