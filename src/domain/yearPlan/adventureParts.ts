import { type AdventurePlan, listPlanRequirementIds, listPlans } from '../adventures/adventurePlans'
import { type Adventure, listAdventures } from '../adventures/adventures'
import type { DenYear } from '../progress/denYear'
import { findRecords, type Tables } from '../records/tables'

/** One built-in plan of an adventure. `partNumber` starts at 1. */
export type AdventurePart = {
  adventure: Adventure
  partCount: number
  partNumber: number
  plan: AdventurePlan
}

/** Returns the parts that the den has neither finished nor planned, in teaching order. */
export function listOpenParts(tables: Tables, denYear: DenYear): AdventurePart[] {
  const { adventures, meetings, rank } = denYear
  const usedPlanIds = new Set(
    meetings
      .filter(({ event }) => !event?.canceledAt)
      .flatMap(({ id }) => findRecords(tables, 'block', 'meetingId', id))
      .map(({ libraryItemId }) => libraryItemId),
  )

  function isOpen({ adventure, plan }: AdventurePart): boolean {
    // An elective that the den has not begun has no entry.
    const progress = adventures.find((entry) => entry.adventure.id === adventure.id)
    const requirementIds = listPlanRequirementIds(plan)
    if (requirementIds.length === 0) {
      return progress?.status !== 'done' && !usedPlanIds.has(plan.id)
    }
    return !progress || requirementIds.some((id) => progress.openRequirementIds.includes(id))
  }

  return rank ? listAdventures(rank).flatMap(listParts).filter(isOpen) : []
}

export function listPartAdventures(parts: readonly AdventurePart[]): Adventure[] {
  return [...new Set(parts.map(({ adventure }) => adventure))]
}

export function isEarlierPart(part: AdventurePart, otherPart: AdventurePart): boolean {
  return part.adventure === otherPart.adventure && part.partNumber < otherPart.partNumber
}

/** Returns how many days before the meeting its earliest preparation step is due. */
export function getLeadDays({ blocks }: AdventurePlan): number {
  const steps = blocks.flatMap(({ preparation = [] }) => preparation)
  return Math.max(0, ...steps.map(({ daysAhead }) => daysAhead))
}

function listParts(adventure: Adventure): AdventurePart[] {
  return listPlans(adventure.id).map((plan, index, plans) => ({
    adventure,
    partCount: plans.length,
    partNumber: index + 1,
    plan,
  }))
}
