import { isInitial } from '../scouts/names'
import { collapseWhitespace } from '../text'
import { canBeName, type SheetRow } from './cellValues'
import {
  findDenHeading,
  findDenName,
  findExpectedDen,
  isDenColumn,
  isJointHeading,
} from './denCells'

const LIST_MARKER = /^\s*(\d+[.)]|[-–•*]+)/
const PART_SEPARATOR = /[;\t]|,(?! ?(?:jr|sr|ii|iii|iv)\b)| [-–—] |\((?=[^()]*\)\s*$)|\)\s*$/i
const DEN_PREFIX = /^([^:]+):(.+)/
const MAX_LIST_LENGTH = 100_000

type ListLine = { den: string; nameParts: string[]; rowNumber: number }

/** Where most lines have a den, a word such as León is a den and not a name. */
type ListStyle = { hasDenParts: boolean; hasDenPrefixes: boolean }

/**
 * Reads lines that each have a name and perhaps a den, in any mix of forms, as rows with equal
 * columns. Returns undefined if a line has anything else.
 */
export function readListRows(text: string, knownDens: readonly string[]): SheetRow[] | undefined {
  if (text.length > MAX_LIST_LENGTH || /(^|[,;\t])"/m.test(text)) {
    return undefined
  }
  const texts = text.split(/\r\n?|\n/).map((line) => line.replace(LIST_MARKER, ''))
  const style = detectListStyle(texts, knownDens)
  const lines = texts
    .map((line, index) => readLine(line, index + 1, knownDens, style))
    .filter(({ den, nameParts }) => den !== '' || nameParts.length > 0)
  const [firstLine, ...otherLines] = lines
  if (firstLine && otherLines.length === 0 && listsWholeNames(firstLine)) {
    return [
      { cells: [firstLine.nameParts.join('; '), firstLine.den], rowNumber: firstLine.rowNumber },
    ]
  }
  const splitLines = lines.filter(({ nameParts }) => nameParts.length > 1)
  if (splitLines.some(({ nameParts }) => nameParts.length > 2 || !nameParts.every(canBeName))) {
    return undefined
  }
  return lines.map(({ den, nameParts: [firstPart, secondPart], rowNumber }) => {
    if (firstPart === undefined) {
      return { cells: [den], rowNumber }
    }
    // A whole name fills both name columns, so that it is read whichever a leader chooses.
    const nameCells = splitLines.length > 0 ? [firstPart, secondPart ?? firstPart] : [firstPart]
    return { cells: [...nameCells, den], rowNumber }
  })
}

function listsWholeNames({ nameParts }: ListLine): boolean {
  return nameParts.length > 2 && nameParts.every((part) => part.includes(' ') && canBeName(part))
}

function splitParts(line: string): string[] {
  return line.split(PART_SEPARATOR).map(collapseWhitespace).filter(Boolean)
}

function detectListStyle(lines: readonly string[], knownDens: readonly string[]): ListStyle {
  const partLists = lines.map(splitParts).filter((parts) => parts.length > 1)
  const firstParts = partLists.map((parts) => parts[0]!)
  const lastParts = partLists.map((parts) => parts.at(-1)!)
  const prefixes = lines.flatMap((line) => DEN_PREFIX.exec(collapseWhitespace(line))?.[1] ?? [])
  return {
    hasDenParts: isDenColumn(lastParts, knownDens) || isDenColumn(firstParts, knownDens),
    hasDenPrefixes: isDenColumn(prefixes, knownDens),
  }
}

function readLine(
  line: string,
  rowNumber: number,
  knownDens: readonly string[],
  { hasDenParts, hasDenPrefixes }: ListStyle,
): ListLine {
  const [, prefix = '', names = ''] = DEN_PREFIX.exec(line.trim()) ?? []
  const findPrefixDen = hasDenPrefixes ? findExpectedDen : findDenHeading
  const prefixDen = isJointHeading(prefix, knownDens)
    ? ''
    : findPrefixDen(collapseWhitespace(prefix), knownDens)
  if (prefixDen !== undefined) {
    return { den: prefixDen, nameParts: [names.replaceAll(',', ';')], rowNumber }
  }
  const text = collapseWhitespace(line)
  if (
    isJointHeading(text, knownDens) ||
    (!/[,;\t]/.test(line) && findDenHeading(text, knownDens))
  ) {
    return { den: text, nameParts: [], rowNumber }
  }
  const parts = splitParts(line)
  const { den = '', index: denIndex } = findDenPart(parts, knownDens, hasDenParts) ?? {}
  const nameParts = parts.filter((_part, index) => index !== denIndex)
  return { den, nameParts: joinCertainParts(nameParts, line), rowNumber }
}

/** Of the last and the first part, the one that is less likely a name takes precedence. */
function findDenPart(
  parts: readonly string[],
  knownDens: readonly string[],
  hasDenParts: boolean,
): { den: string; index: number } | undefined {
  // In "Ben, K", K is an initial and not kindergarten.
  if (parts.length === 2 && !parts[0]!.includes(' ') && isInitial(parts[1]!)) {
    return undefined
  }
  const finders =
    hasDenParts && parts.length > 1 ? [findDenName, findDenHeading, findExpectedDen] : [findDenName]
  for (const findDen of finders) {
    for (const index of [parts.length - 1, 0]) {
      const den = findDen(parts[index] ?? '', knownDens)
      if (den) {
        return { den, index }
      }
    }
  }
  return undefined
}

/** Leaves "Ava, Rookwood" as two parts, since either may be the first name. */
function joinCertainParts(parts: string[], line: string): string[] {
  const [firstPart = '', secondPart = ''] = parts
  if (parts.length === 2 && isInitial(secondPart)) {
    return [parts.join(' ')]
  }
  if (parts.length === 2 && line.includes(`(${secondPart})`)) {
    return [`${firstPart} (${secondPart})`]
  }
  const areWholeNames = parts.every(
    (part) => part.includes(' ') && isInitial(part.split(' ').at(-1)!),
  )
  return parts.length > 1 && areWholeNames ? [parts.join('; ')] : parts
}
