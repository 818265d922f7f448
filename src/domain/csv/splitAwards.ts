import { isCatalogAward } from '../awards/awardNames'
import { collapseWhitespace } from '../text'
import { COMMA_OUTSIDE_PARENTHESES, translateConjunctions } from './cellValues'

// "Curiosity, Intrigue, and Magical Mysteries" has the most parts of any catalog name.
const MAX_PART_COUNT = 3

/** Returns the awards in a cell. Commas separate awards only if one of those is in the catalog. */
export function splitAwards(cell: string): string[] {
  const entries = /[\n;|•]/.test(cell) && !isCatalogAward(cell) ? cell.split(/[\n;|•]/) : [cell]
  return entries.map(collapseWhitespace).filter(Boolean).flatMap(splitAtCommas)
}

function splitAtCommas(text: string): string[] {
  if (!/[,&/+]|\band /i.test(translateConjunctions(text))) {
    return [text]
  }
  const parts = text.split(COMMA_OUTSIDE_PARENTHESES)
  const awards: string[] = []
  for (let index = 0; index < parts.length;) {
    const joinParts = (count: number): string =>
      parts
        .slice(index, index + count)
        .join(',')
        .replace(/^ ?((and|&) )?|[, ]$/g, '')
    let partCount = Math.min(MAX_PART_COUNT, parts.length - index)
    while (partCount > 1 && !isCatalogAward(joinParts(partCount))) {
      partCount -= 1
    }
    awards.push(...splitAtConjunctions(joinParts(partCount)))
    index += partCount
  }
  return awards.some(isCatalogAward) ? awards.filter(Boolean) : [text]
}

function splitAtConjunctions(text: string): string[] {
  const parts = translateConjunctions(text).split(/ and | ?[&/+] ?/i)
  return parts.length > 1 && parts.every(isCatalogAward) ? parts : [text]
}
