import content from '../../../content/adventures.json'
import { findRank } from '../dens/denNames'
import type { Rank } from '../dens/ranks'
import type { LocalDate } from '../time/localTime'

/** The date of the official requirements that the labels summarize. */
export const ADVENTURE_SOURCE_DATE: LocalDate = '2026-12-27'

export type AdventureArea =
  'character' | 'citizenship' | 'family' | 'fitness' | 'outdoors' | 'safety'

export type Requirement = {
  number: number
  label: string
  /** True for a home, family, faith or abuse-prevention requirement, which no plan completes. */
  isAtHome: boolean
}

export type Adventure = {
  /** Stored in planning records, so it never changes. */
  id: string
  rank: Rank
  name: string
  isRequired: boolean
  /** Only a required adventure has one. */
  area?: AdventureArea
  url: string
  requirements: Requirement[]
  /** Another way to earn the adventure, which replaces all of its requirements. */
  alternative?: string
}

/** Read it inside functions only: Metro's inline requires then load the content on first use. */
export const ADVENTURES = content.map((entry) => ({
  ...entry,
  rank: findRank(entry.rank),
})) as Adventure[]

const ADVENTURES_BY_ID = new Map(ADVENTURES.map((adventure) => [adventure.id, adventure]))

export function findAdventure(adventureId: string): Adventure | undefined {
  return ADVENTURES_BY_ID.get(adventureId)
}

/** Returns Bobcat, the other required adventures in teaching order, then the electives. */
export function listAdventures(rank: Rank): Adventure[] {
  return ADVENTURES.filter((adventure) => adventure.rank === rank)
}

export function formatRequirementId(adventureId: string, requirementNumber: number): string {
  return `${adventureId}:${requirementNumber}`
}
