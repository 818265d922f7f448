import { countDaysBetween } from '../time/localTime'
import type { AdventurePart } from './adventureParts'
import type { Assignment } from './assignSlots'
import type { Slot } from './slots'

const MAX_BUILD_LEAD_DAYS = 42

/**
 * Puts the race at the derby, and the building of the cars on the last meeting before it. Assigns
 * neither if no meeting is left for building.
 */
export function assignDerbyParts(
  parts: readonly AdventurePart[],
  usableSlots: readonly Slot[],
  derbySlot: Slot,
): { build?: Assignment; race?: Assignment } {
  const derbyParts = parts.filter(({ plan }) => plan.season === 'derby')
  const buildPart = derbyParts.find(({ plan }) => plan.setting === 'meeting')
  const racePart = derbyParts.find(({ plan }) => plan.setting === 'outing')
  const race = racePart && { part: racePart, slot: derbySlot }
  if (!buildPart) {
    return { race }
  }
  const reservedSlotCount = parts[0]?.adventure.name === 'Bobcat' ? 1 : 0
  const slots = usableSlots.slice(reservedSlotCount).filter(({ date }) => date < derbySlot.date)
  const existingSlots = slots.filter(
    ({ date, eventId }) => eventId && countDaysBetween(date, derbySlot.date) <= MAX_BUILD_LEAD_DAYS,
  )
  const slot = existingSlots.at(-1) ?? slots.at(-1)
  return slot ? { build: { part: buildPart, slot }, race } : {}
}
