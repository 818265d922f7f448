import type { Block, PlanBlock, Scout } from '../../generated/api'
import { convertToTemplateBlock } from '../meetings/blocks'
import type { ResolvedMeeting } from '../meetings/meeting'
import { calculateTotalMinutes } from '../meetings/schedule'
import { splitLines } from '../text'
import { findBuiltInItem } from './builtInItems'
import { convertToBlock } from './copying'
import { buildEmptyContent, type ItemContent } from './items'
import { splitWords } from './search'

export type NameMatch = { name: string; sentence: string }

/** Leaves out a meeting's date, notes, presenters and awards. */
export function buildPlanContent(meeting: ResolvedMeeting, blocks: readonly Block[]): ItemContent {
  return {
    ...buildEmptyContent('plan'),
    title: meeting.title,
    minutes: calculateTotalMinutes(blocks),
    blocks: blocks.map(buildPlanBlock),
  }
}

/** Returns one match for each distinct sentence that has a scout's first name as a whole word. */
export function findRosterNames(content: ItemContent, scouts: readonly Scout[]): NameMatch[] {
  const { blocks, body, summary, supplies, title } = content
  const texts = [title, summary, ...supplies, body, ...blocks.flatMap(listAuthoredTexts)]
  const names = [...new Set(scouts.map(({ firstName }) => firstName))]
  const patterns = names.map((name) => ({ name, nameWords: padWords(name) }))
  return [...new Set(texts.flatMap(splitSentences))].flatMap((sentence) => {
    const words = padWords(sentence)
    return patterns
      .filter(({ nameWords }) => words.includes(nameWords))
      .map(({ name }) => ({ name, sentence }))
  })
}

/** A block from a built-in item gets that item's public text, never the meeting's notes. */
function buildPlanBlock(block: Block): PlanBlock {
  const notes = getBuiltInNotes(block.libraryItemId)
  const libraryItemId = notes ? block.libraryItemId : null
  return { ...convertToTemplateBlock(block), notes, libraryItemId }
}

function listAuthoredTexts(block: PlanBlock): string[] {
  const { libraryItemId, notes, preparation, supplies, title } = block
  return [
    title,
    ...(notes === getBuiltInNotes(libraryItemId) ? [] : [notes]),
    ...supplies.map(({ name }) => name),
    ...preparation.map(({ text }) => text),
  ]
}

function getBuiltInNotes(itemId: string | null): string {
  const item = findBuiltInItem(itemId)
  return item && item.kind !== 'plan' ? convertToBlock(item).notes : ''
}

/** Requires two letters before the period, so that initials such as "J. T." stay together. */
function splitSentences(text: string): string[] {
  return splitLines(text.replace(/([a-z]{2}[.!?]) /g, '$1\n'))
}

function padWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `
}
