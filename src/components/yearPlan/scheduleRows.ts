import { groupBy, sortBy } from '../../domain/collections'
import type { LocalDate } from '../../domain/time/localTime'
import type { ScheduledPlan, YearSchedule } from '../../domain/yearPlan/scheduleYear'
import type { Slot } from '../../domain/yearPlan/slots'

// In steps of three months, starting with December.
const SEASONS = ['winter', 'spring', 'summer', 'fall'] as const

type Season = (typeof SEASONS)[number]

export type ScheduleRow = { key: string } & (
  | { kind: 'heading'; season: Season }
  | { kind: 'plan'; plan: ScheduledPlan }
  | { kind: 'skipped'; slot: Slot }
)

/** Returns the plans and skipped dates in date order, with a heading before each season. */
export function buildScheduleRows({ plans, skippedSlots }: YearSchedule): ScheduleRow[] {
  const rows = sortBy(
    [
      ...plans.map((plan) => ({
        key: plan.part.plan.id,
        kind: 'plan' as const,
        plan,
        slot: plan.slot,
      })),
      ...skippedSlots.map((slot) => ({
        key: slot.eventId ?? slot.date,
        kind: 'skipped' as const,
        slot,
      })),
    ],
    ({ slot }) => slot.date,
  )
  // A program year can start and end in summer, so the groups are numbered across years.
  return [...groupBy(rows, ({ slot }) => getSeasonNumber(slot.date))].flatMap(
    ([seasonNumber, seasonRows]): ScheduleRow[] => [
      {
        key: String(seasonNumber),
        kind: 'heading',
        season: SEASONS[seasonNumber % SEASONS.length] ?? 'fall',
      },
      ...seasonRows,
    ],
  )
}

function getSeasonNumber(date: LocalDate): number {
  return Number(date.slice(0, 4)) * SEASONS.length + Math.floor(Number(date.slice(5, 7)) / 3)
}
