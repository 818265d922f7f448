import { findRank } from '../dens/denNames'
import { ENGLISH_RANK_NAMES, type Rank, RANKS } from '../dens/ranks'
import { collapseWhitespace, normalizeText } from '../text'
import { isBlank } from './cellValues'

/** Indexed like RANKS. Spanish ordinal words are omitted, because "Segundo" is also a name. */
const GRADE_PATTERNS = [
  /^(kg?|k[ií]nder(gar[dt]en)?)$/,
  /^(1st|first|1(er|ro|[º°]))$/,
  /^(2nd|second|2(do|[º°]))$/,
  /^(3rd|third|3(er|ro|[º°]))$/,
  /^(4th|fourth|4(to|[º°]))$/,
  /^(5th|fifth|5(to|[º°]))$/,
]
/** findRank omits these, because den ids of version 1 are derived with it. */
const SPANISH_RANKS: { pattern: RegExp; rank: Rank }[] = [
  { pattern: /\ble[oó]n(es)?\b/i, rank: 'lion' },
  { pattern: /\btigres?\b/i, rank: 'tiger' },
  { pattern: /\blobos?\b/i, rank: 'wolf' },
  { pattern: /\bosos?\b/i, rank: 'bear' },
  { pattern: /\bflechas? de luz\b/i, rank: 'arrow_of_light' },
]
const GRADE_PHRASE_PATTERN =
  /[ (/,:–—-]{0,3}\b(k|kindergarten|1st|2nd|3rd|[45]th|grade [k1-5])\b( grade)?[ )/,:–—-]{0,3}/i
const NO_DEN_PATTERN = /^\W*(unassigned|not assigned|no (den|patrol))\b/i
const UNRANKED_DEN_PATTERN = /^den ?#? ?(\d+|[a-z])$|^(\S+ ){1,2}(den|patrol)$/i
const PART_SEPARATOR = / ?[():] ?| [-–—/] /
const MAX_HEADING_LENGTH = 200

/** Returns the den as the cell spells it, the rank of a school grade, or '' for no den. */
export function readDenCell(text: string, isGradeColumn: boolean): string {
  if (isBlank(text) || NO_DEN_PATTERN.test(text)) {
    return ''
  }
  const ungradedText = text.replace(GRADE_PHRASE_PATTERN, '')
  if (findRank(ungradedText)) {
    return ungradedText
  }
  const parts = text.split(PART_SEPARATOR)
  const rankName = parts.map((part) => findGradeRankName(part, isGradeColumn)).find(Boolean)
  if (rankName) {
    return parts.find(findRank) ?? rankName
  }
  return isGradeColumn ? '' : text
}

/** Returns the dens of a cell that has one for each sibling, such as "Wolf / Lion". */
export function splitDens(cell: string): string[] {
  return cell
    .trim()
    .split(/[\n,;&+/]| and /i)
    .map(collapseWhitespace)
}

/** Returns the den that a heading such as "Tigers - Mrs. Wren" names, or undefined if it is none. */
export function findDenName(text: string, knownDens: readonly string[]): string | undefined {
  if (text.length > MAX_HEADING_LENGTH) {
    return undefined
  }
  const name = readDenCell(text.replace(/^[-*=# ]+|([-*=: ]|\(\d+\))+$/g, ''), false)
  return [name, name.split(PART_SEPARATOR)[0]!].find(
    (candidate) =>
      findRank(candidate) ||
      UNRANKED_DEN_PATTERN.test(candidate) ||
      knownDens.some((den) => normalizeText(den) === normalizeText(candidate)),
  )
}

/**
 * Returns "Wolf 3" for "Lobos 3", and any other text unchanged. Use it only on a den column,
 * because León and Lobos are also names.
 */
export function translateRank(text: string): string {
  const match = SPANISH_RANKS.find(({ pattern }) => pattern.test(text))
  const name =
    match && text.replace(match.pattern, ENGLISH_RANK_NAMES[match.rank]).replace(/^den de /i, '')
  return name && findRank(name) ? name : text
}

/** A bare number is a grade only in a grade column. Elsewhere it is a den's number. */
function findGradeRankName(text: string, isGradeColumn: boolean): string | undefined {
  const key = text.toLowerCase().replace(/grader?|grado|\.0$|[ .]/g, '')
  const isNumber = /^0?\d$/.test(key) && (isGradeColumn || /grad[eo]/i.test(text))
  const rank =
    RANKS[isNumber ? Number(key) : GRADE_PATTERNS.findIndex((pattern) => pattern.test(key))]
  return rank && ENGLISH_RANK_NAMES[rank]
}
