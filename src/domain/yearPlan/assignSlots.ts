import { type AdventurePlan, listPlans } from '../adventures/adventurePlans'
import { sortBy } from '../collections'
import { countDaysBetween, type LocalDate } from '../time/localTime'
import { type AdventurePart, getLeadDays, isEarlierPart } from './adventureParts'
import { isInSeason } from './seasons'
import type { Slot } from './slots'

export type Assignment = { part: AdventurePart; slot: Slot }

/**
 * Fills `slots` in date order. They must include a usable slot for each part. `skippedSlots` are
 * those with a `skipReason` that were passed while a part still needed a date.
 */
export function assignSlots(
  parts: readonly AdventurePart[],
  slots: readonly Slot[],
  today: LocalDate,
): { assignments: Assignment[]; skippedSlots: Slot[] } {
  const assignments: Assignment[] = []
  const skippedSlots: Slot[] = []
  let queue = parts
  for (const [index, slot] of slots.entries()) {
    const laterSlots = slots.slice(index + 1).filter(({ skipReason }) => !skipReason)
    const laterEventCount = laterSlots.filter(({ eventId }) => eventId).length
    const part = choosePart(queue, slot.date, laterSlots, today)
    // No date is added while the den's existing events can hold the remaining parts.
    if (!part || (!slot.eventId && laterEventCount >= queue.length)) {
      continue
    }
    if (isAwaitingSeason(part, slot.date, laterSlots) && laterSlots.length >= queue.length) {
      continue
    }
    if (slot.skipReason) {
      skippedSlots.push(slot)
    } else {
      assignments.push({ part, slot })
      queue = queue.filter((other) => other !== part)
    }
  }
  return { assignments, skippedSlots }
}

function choosePart(
  queue: readonly AdventurePart[],
  date: LocalDate,
  laterSlots: readonly Slot[],
  today: LocalDate,
): AdventurePart | undefined {
  function isSeasonOpen(part: AdventurePart): boolean {
    const season = findRemainingSeason(part)
    return season !== undefined && isInSeason(season, date)
  }

  function isSeasonEnding(part: AdventurePart): boolean {
    if (!isSeasonOpen(part)) {
      return false
    }
    const season = findRemainingSeason(part)
    const slotCount = laterSlots.filter((slot) => isInSeason(season, slot.date)).length
    return slotCount < queue.filter((other) => findRemainingSeason(other) === season).length
  }

  // In order of precedence. Ties keep the teaching order.
  const preferences: ((part: AdventurePart) => boolean)[] = [
    ({ adventure, partNumber }) => adventure.name === 'Bobcat' && partNumber === 1,
    (part) => !isAwaitingSeason(part, date, laterSlots),
    (part) => part.adventure.isRequired && isSeasonEnding(part),
    ({ plan }) => countDaysBetween(today, date) >= getLeadDays(plan),
    ({ adventure }) => adventure.name === 'Bobcat',
    isSeasonEnding,
    ({ partNumber }) => partNumber > 1,
    isSeasonOpen,
  ]
  const readyParts = queue.filter((part) => !queue.some((other) => isEarlierPart(other, part)))
  const keyGetters = preferences.map(
    (isPreferred) => (part: AdventurePart) => (isPreferred(part) ? 0 : 1),
  )
  return sortBy(readyParts, ...keyGetters)[0]
}

function isAwaitingSeason(
  { plan: { season } }: AdventurePart,
  date: LocalDate,
  laterSlots: readonly Slot[],
): boolean {
  return !isInSeason(season, date) && laterSlots.some((slot) => isInSeason(season, slot.date))
}

/** Returns the time of year that the part, or a later part of its adventure, needs. */
function findRemainingSeason({ adventure, partNumber }: AdventurePart): AdventurePlan['season'] {
  return listPlans(adventure.id)
    .slice(partNumber - 1)
    .find(({ season }) => season === 'dark' || season === 'mild')?.season
}
