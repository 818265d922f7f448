import arrowOfLight from '../../../content/adventurePlans/arrow-of-light.json'
import bear from '../../../content/adventurePlans/bear.json'
import lion from '../../../content/adventurePlans/lion.json'
import tiger from '../../../content/adventurePlans/tiger.json'
import webelos from '../../../content/adventurePlans/webelos.json'
import wolf from '../../../content/adventurePlans/wolf.json'
import type { BlockType, PreparationStep, Supply } from '../../generated/api'
import { type Adventure, findAdventure } from './adventures'

type AdventureBlock = {
  type: BlockType
  title: string
  minutes: number
  notes: string[]
  /** The requirements that the block completes, each as ADVENTURE_ID:NUMBER. */
  requirements?: string[]
  supplies?: Supply[]
  preparation?: PreparationStep[]
}

export type AdventurePlan = {
  /** Also the id of its library item. */
  id: string
  title: string
  summary: string
  /** An outing can take the den's usual time. A weekend plan takes several hours or a night. */
  setting: 'meeting' | 'outing' | 'weekend'
  /**
   * 'mild' needs daylight or mild weather, and 'dark' an early sunset. 'derby' belongs just before
   * the pack's derby or, for an outing, at it.
   */
  season?: 'dark' | 'derby' | 'mild'
  body: string[]
  blocks: AdventureBlock[]
}

type PlannedAdventure = {
  adventureId: string
  /** The at-home version of each requirement, by its number. */
  makeUps: Partial<Record<string, string>>
  /** In the order in which a den runs them. */
  plans: AdventurePlan[]
}

/** Read it inside functions only, so that start-up does not load the plans. */
export const PLANNED_ADVENTURES = [
  ...lion,
  ...tiger,
  ...wolf,
  ...bear,
  ...webelos,
  ...arrowOfLight,
] as PlannedAdventure[]

/** Returns an adventure's plans in running order. Most electives have none. */
export function listPlans(adventureId: string): AdventurePlan[] {
  return PLANNED_ADVENTURES.find((entry) => entry.adventureId === adventureId)?.plans ?? []
}

/** Returns how a family can do a requirement at home. Only adventures with plans have these. */
export function findMakeUpText(adventureId: string, requirementNumber: number): string | undefined {
  const entry = PLANNED_ADVENTURES.find((candidate) => candidate.adventureId === adventureId)
  return entry?.makeUps[requirementNumber]
}

export function findPlan(planId: string | null): AdventurePlan | undefined {
  return PLANNED_ADVENTURES.flatMap(({ plans }) => plans).find(({ id }) => id === planId)
}

export function findPlanAdventure(planId: string): Adventure | undefined {
  const entry = PLANNED_ADVENTURES.find(({ plans }) => plans.some(({ id }) => id === planId))
  return entry && findAdventure(entry.adventureId)
}

export function listPlanRequirementIds({ blocks }: AdventurePlan): string[] {
  return blocks.flatMap(({ requirements = [] }) => requirements)
}
