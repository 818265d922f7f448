import { type AdventurePlan, listPlans } from '../adventures/adventurePlans'
import { type Adventure, ADVENTURES } from '../adventures/adventures'
import { ENGLISH_RANK_NAMES } from '../dens/ranks'
import { NO_BLOCK_DETAILS } from '../meetings/blocks'
import { calculateTotalMinutes } from '../meetings/schedule'
import type { LibraryItem } from './items'

export function listAdventurePlanItems(): LibraryItem[] {
  return ADVENTURES.flatMap((adventure) =>
    listPlans(adventure.id).map((plan) => convertPlanToItem(adventure, plan)),
  )
}

export function convertPlanToItem({ name, rank }: Adventure, plan: AdventurePlan): LibraryItem {
  const supplies = plan.blocks.flatMap((block) => block.supplies ?? [])
  return {
    id: plan.id,
    author: null,
    createdAt: new Date(0).toISOString(),
    kind: 'plan',
    title: `${name}: ${plan.title}`,
    summary: plan.summary,
    minutes: calculateTotalMinutes(plan.blocks),
    prepMinutes: null,
    blockType: 'other',
    tags: [ENGLISH_RANK_NAMES[rank], plan.setting === 'meeting' ? 'Den meeting' : 'Outing'],
    supplies: [...new Set(supplies.map((supply) => supply.name))],
    body: plan.body.join('\n'),
    blocks: plan.blocks.map((block) => ({
      ...NO_BLOCK_DETAILS,
      ...block,
      notes: block.notes.join('\n'),
      libraryItemId: null,
    })),
  }
}
