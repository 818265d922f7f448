import { collapseWhitespace, isInitial, removeSuffix, startsWithParticle } from '../scouts/names'
import { isMajority } from './cellValues'

/** What one comma means in a column: "Last, First", two scouts, or whichever each cell suggests. */
export type CommaStyle = 'lastFirst' | 'list' | 'unknown'

const SEPARATOR = /(?:[;&+/]| and )(?![^()]{0,100}\))/i
const COMMA_OUTSIDE_PARENTHESES = /,(?![^()]{0,100}\))/

export function detectCommaStyle(values: readonly string[]): CommaStyle {
  if (isMajority(values, (value) => /^[^ ,]+ ?,[^,]+$/.test(value))) {
    return 'lastFirst'
  }
  const hasFirstNames =
    isMajority(values, (value) => !/[ ,]/.test(value)) ||
    values.map(splitAtCommas).some((parts) => parts.length > 2 && !parts.some(hasSeveralWords))
  return hasFirstNames ? 'list' : 'unknown'
}

/** Returns the text of each scout in a cell. */
export function splitNames(cell: string, style: CommaStyle): string[] {
  const lines = cell.split('\n').map(collapseWhitespace).filter(Boolean)
  const isWrappedName = lines.length === 2 && !lines.every(hasSeveralWords)
  return (isWrappedName ? [lines.join(' ')] : lines).flatMap((line) => {
    const entries = line.split(SEPARATOR).map(collapseWhitespace)
    // "Ava, Ben and Isla" is a list.
    const lineStyle = style === 'unknown' && / and /i.test(line) ? 'list' : style
    return entries.flatMap((entry) => {
      const parts = splitAtCommas(entry)
      return isLastCommaFirst(parts, lineStyle) ? [parts.join(', ')] : parts
    })
  })
}

function isLastCommaFirst(parts: string[], style: CommaStyle): boolean {
  const [firstPart = '', secondPart = ''] = parts
  if (parts.length !== 2 || style !== 'unknown') {
    return style === 'lastFirst' && (parts.length === 2 || isInitial(parts[2] ?? ''))
  }
  const endsWithInitial = isInitial(firstPart.split(' ').at(-1)!)
  return (
    !endsWithInitial &&
    (startsWithParticle(firstPart) || !hasSeveralWords(firstPart) || !hasSeveralWords(secondPart))
  )
}

function splitAtCommas(text: string): string[] {
  return removeSuffix(text).split(COMMA_OUTSIDE_PARENTHESES).map(collapseWhitespace).filter(Boolean)
}

function hasSeveralWords(text: string): boolean {
  return text.includes(' ')
}
