import type { PlanBlock, Supply, SupplyBasis } from '../../generated/api'
import { groupBy, sumBy } from '../collections'
import { SUPPLIES_HEADING } from '../library/copying'
import { capitalizeText, normalizeText } from '../text'

const BULLET = '• '
// Such as "3 lima beans per Scout". A second number or an "and" would make the count ambiguous.
const RATE_PATTERN = /^(\d{1,3}) ((?:(?! and )\D)+) per (scout|pair)$/i

export type SupplySource = Pick<PlanBlock, 'notes' | 'supplies' | 'title'>
type SupplyRate = Pick<Supply, 'per' | 'quantity'>

/** One line of a shopping list. `needs` is empty if only free text mentions the supply. */
export type MergedSupply = { blockTitles: string[]; name: string; needs: Supply[] }

type Mention = { name: string; need?: Supply }

/** Merges equal names, in order of first use. It includes the "Supplies:" lists of the notes. */
export function mergeSupplies(sources: readonly SupplySource[]): MergedSupply[] {
  const mentions = sources.flatMap(({ notes, supplies, title }) =>
    [...supplies.map((need) => ({ name: need.name, need })), ...parseNotes(notes)].map(
      (mention) => ({ ...mention, title }),
    ),
  )
  return [...groupBy(mentions, ({ name }) => normalizeText(name)).values()].map((group) => ({
    blockTitles: [...new Set(group.map(({ title }) => title))].filter(Boolean),
    name: group[0]?.name ?? '',
    needs: group.flatMap(({ need }) => need ?? []),
  }))
}

export function calculateQuantity(needs: readonly Supply[], scoutCount: number): number {
  const multipliers: Record<SupplyBasis, number> = {
    meeting: 1,
    pair: Math.ceil(scoutCount / 2),
    scout: scoutCount,
  }
  return combineNeeds(needs, ({ per, quantity }) => quantity * multipliers[per])
}

/** Returns one rate for each basis, for a list whose number of scouts is unknown. */
export function listRates(needs: readonly Supply[]): SupplyRate[] {
  return [...groupBy(needs, ({ per }) => per)].map(([per, group]) => ({
    per,
    quantity: combineNeeds(group, ({ quantity }) => quantity),
  }))
}

/** Consumables add up. Reusable things take the largest quantity. */
function combineNeeds(needs: readonly Supply[], getQuantity: (need: Supply) => number): number {
  const consumables = needs.filter(({ isConsumable }) => isConsumable)
  const reusables = needs.filter(({ isConsumable }) => !isConsumable)
  return sumBy(consumables, getQuantity) + Math.max(0, ...reusables.map(getQuantity))
}

function parseNotes(notes: string): Mention[] {
  const mentions: Mention[] = []
  let isInList = false
  for (const line of notes.split('\n').map((text) => text.trim())) {
    if (isInList && line.startsWith(BULLET)) {
      mentions.push(parseMention(line.slice(BULLET.length)))
    } else {
      isInList = line === SUPPLIES_HEADING
    }
  }
  return mentions
}

function parseMention(text: string): Mention {
  const [, quantity, noun, basis] = RATE_PATTERN.exec(text) ?? []
  if (!quantity || !noun || !basis) {
    return { name: text }
  }
  const name = capitalizeText(noun)
  const per = basis.toLowerCase() === 'pair' ? 'pair' : 'scout'
  return { name, need: { isConsumable: true, name, per, quantity: Number(quantity) } }
}
