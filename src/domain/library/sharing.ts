import type { Block, Meeting, PlanBlock, Scout } from '../../generated/api'
import { calculateTotalMinutes } from '../meetings/schedule'
import { findBuiltInItem } from './builtInItems'
import { convertToBlock } from './copying'
import { buildEmptyContent, type ItemContent } from './items'
import { splitLines } from './script'
import { splitWords } from './search'

type NameMatch = { name: string; line: string }

/** Keeps a meeting's title and its blocks' types, titles and minutes, and nothing else of it. */
export function buildPlanContent(meeting: Meeting, blocks: readonly Block[]): ItemContent {
  return {
    ...buildEmptyContent('plan'),
    title: meeting.title,
    minutes: calculateTotalMinutes(blocks),
    blocks: blocks.map(buildPlanBlock),
  }
}

/** Returns each scout's first name that occurs as a whole word, with the first line that has it. */
export function findRosterNames(content: ItemContent, scouts: readonly Scout[]): NameMatch[] {
  const { blocks, body, summary, supplies, title } = content
  const texts = [title, summary, ...supplies, body, ...blocks.flatMap(listAuthoredTexts)]
  const lines = texts.flatMap(splitLines).map((line) => ({ line, words: padWords(line) }))
  const names = new Set(scouts.map(({ firstName }) => firstName))
  return [...names].flatMap((name) => {
    const nameWords = padWords(name)
    const match = lines.find(({ words }) => words.includes(nameWords))
    return match ? [{ name, line: match.line }] : []
  })
}

/** A block from a built-in item gets that item's public text, never the meeting's notes. */
function buildPlanBlock({ libraryItemId, minutes, title, type }: Block): PlanBlock {
  const notes = getBuiltInNotes(libraryItemId)
  return { type, title, minutes, notes, libraryItemId: notes ? libraryItemId : null }
}

function listAuthoredTexts({ libraryItemId, notes, title }: PlanBlock): string[] {
  return notes === getBuiltInNotes(libraryItemId) ? [title] : [title, notes]
}

function getBuiltInNotes(itemId: string | null): string {
  const item = findBuiltInItem(itemId)
  return item && item.kind !== 'plan' ? convertToBlock(item).notes : ''
}

function padWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `
}
