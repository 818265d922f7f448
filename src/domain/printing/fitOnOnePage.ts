import { sortBy, sumBy } from '../collections'

// In points. The page's header takes the rest of its height.
const BODY_HEIGHT = 570
const MAX_LINE_HEIGHT = 19
const MAX_FONT_SIZE = 11
const MAX_TWO_COLUMN_FONT_SIZE = 8.5
const FONT_SIZE_PER_LINE_HEIGHT = 0.8

// A heading and its margin, in lines.
const HEADING_LINE_COUNT = 1.5
const MAX_ONE_COLUMN_LINE_COUNT = 50
const MAX_LINE_COUNT = 130
const MAX_GROUP_LINE_COUNT = 31

export type FittedGroup<Key, Line> = { hiddenCount: number; key: Key; lines: Line[] }

/** The sizes are in points. */
type PageLayout<Key, Line> = {
  columns: FittedGroup<Key, Line>[][]
  fontSize: number
  lineHeight: number
}

/**
 * Lays out groups of unwrapped lines, each under a heading, in one or two columns. Where the text
 * would become too small, the longest groups are truncated, and end with a line for `hiddenCount`.
 */
export function fitOnOnePage<Key, Line>(
  linesByKey: ReadonlyMap<Key, Line[]>,
): PageLayout<Key, Line> {
  let lineLimit = MAX_GROUP_LINE_COUNT
  while (lineLimit > 1 && countLines(truncateGroups(linesByKey, lineLimit)) > MAX_LINE_COUNT) {
    lineLimit -= 1
  }
  const groups = truncateGroups(linesByKey, lineLimit)
  const hasTwoColumns = countLines(groups) > MAX_ONE_COLUMN_LINE_COUNT
  const columns = hasTwoColumns ? splitEvenly(groups) : [groups]
  const lineHeight = Math.min(BODY_HEIGHT / countLongestColumn(columns), MAX_LINE_HEIGHT)
  const maxFontSize = hasTwoColumns ? MAX_TWO_COLUMN_FONT_SIZE : MAX_FONT_SIZE
  const fontSize = Math.min(lineHeight * FONT_SIZE_PER_LINE_HEIGHT, maxFontSize)
  return { columns, fontSize, lineHeight }
}

function truncateGroups<Key, Line>(
  linesByKey: ReadonlyMap<Key, Line[]>,
  lineLimit: number,
): FittedGroup<Key, Line>[] {
  return [...linesByKey].map(([key, allLines]) => {
    const lines = allLines.length > lineLimit ? allLines.slice(0, lineLimit - 1) : allLines
    return { hiddenCount: allLines.length - lines.length, key, lines }
  })
}

function splitEvenly<Group extends FittedGroup<unknown, unknown>>(groups: Group[]): Group[][] {
  const splits = groups.map((_group, index) => [
    groups.slice(0, index + 1),
    groups.slice(index + 1),
  ])
  return sortBy(splits, countLongestColumn)[0] ?? []
}

function countLongestColumn(columns: readonly FittedGroup<unknown, unknown>[][]): number {
  return Math.max(...columns.map(countLines))
}

function countLines(groups: readonly FittedGroup<unknown, unknown>[]): number {
  return sumBy(
    groups,
    ({ hiddenCount, lines }) => HEADING_LINE_COUNT + lines.length + (hiddenCount > 0 ? 1 : 0),
  )
}
