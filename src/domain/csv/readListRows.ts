import { isInitial } from '../scouts/names'
import { collapseWhitespace } from '../text'
import { canBeName, type SheetRow } from './cellValues'
import { findDenName } from './denCells'

const LIST_MARKER = /^\s*(\d+[.)]|[-–•*]+)/
const PART_SEPARATOR = /[;\t]|,(?! ?(?:jr|sr|ii|iii|iv)\b)| [-–—] |\((?=[^()]*\)\s*$)|\)\s*$/i
const DEN_PREFIX = /^([^:]+):(.+)/
const MAX_LIST_LENGTH = 100_000

type ListLine = { den: string; nameParts: string[]; rowNumber: number }

/**
 * Reads lines that each have a name and perhaps a den, in any mix of forms, as rows with equal
 * columns. Returns undefined if a line has anything else.
 */
export function readListRows(text: string, knownDens: readonly string[]): SheetRow[] | undefined {
  if (text.length > MAX_LIST_LENGTH || /(^|[,;\t])"/m.test(text)) {
    return undefined
  }
  const lines = text
    .split(/\r\n?|\n/)
    .map((line, index) => readLine(line.replace(LIST_MARKER, ''), index + 1, knownDens))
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

function readLine(line: string, rowNumber: number, knownDens: readonly string[]): ListLine {
  const [, prefix = '', names = ''] = DEN_PREFIX.exec(line.trim()) ?? []
  const prefixDen = findDenName(prefix, knownDens)
  if (prefixDen) {
    return { den: prefixDen, nameParts: [names.replaceAll(',', ';')], rowNumber }
  }
  const lineDen = /[,;\t]/.test(line) ? undefined : findDenName(collapseWhitespace(line), knownDens)
  const parts = lineDen
    ? [lineDen]
    : line.split(PART_SEPARATOR).map(collapseWhitespace).filter(Boolean)
  // In "Ben, K", K is an initial and not kindergarten.
  const isInitialAlone = parts.length === 2 && !parts[0]!.includes(' ') && isInitial(parts[1]!)
  const dens = isInitialAlone ? [] : parts.map((part) => findDenName(part, knownDens))
  const denIndex = [parts.length - 1, 0].find((index) => dens[index]) ?? -1
  const nameParts = parts.filter((_part, index) => index !== denIndex)
  return { den: dens[denIndex] ?? '', nameParts: joinCertainParts(nameParts, line), rowNumber }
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
