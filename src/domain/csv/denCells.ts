import { findRank } from '../dens/denNames'
import { ENGLISH_RANK_NAMES, type Rank, RANKS } from '../dens/ranks'
import { collapseWhitespace, normalizeText } from '../text'
import { canBeName, isBlank, isMajority, translateConjunctions } from './cellValues'
import { isAdultName } from './memberFilter'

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
  { pattern: /\ble[oó]n([ae]s)?\b/i, rank: 'lion' },
  { pattern: /\btigre(s|sas)?\b/i, rank: 'tiger' },
  { pattern: /\blob(os?|as)\b/i, rank: 'wolf' },
  { pattern: /\bos(os?|as)\b/i, rank: 'bear' },
  { pattern: /\bflechas? de luz\b/i, rank: 'arrow_of_light' },
]
const SPANISH_PREFIX_PATTERN = /^(den del? )?(l[ao]s )?/i
// A list's number or bullet may precede a name.
const FIRST_NAME_PATTERN = /^[^a-z]*le[oó]n\W*$/i
const PERSON_NAME_PATTERN = /^[^a-z]*(le[oó]n|lobos?)\W*$/i
const GRADE_PHRASE_PATTERN =
  /[ (/,:–—-]{0,3}\b(k|kindergarten|1st|2nd|3rd|[45]th|grade [k1-5])\b( grade)?[ )/,:–—-]{0,3}/i
const NO_DEN_PATTERN = /^\W*(unassigned|not assigned|no (den|patrol)|sin (den|asignar))\b/i
const UNRANKED_DEN_PATTERN = /^den ?#? ?(\d+|[a-z])$|^(\S+ ){1,2}(den|patrol)$/i
const PART_SEPARATOR = / ?[():] ?| [-–—/] /
const NOTE_SEPARATOR = / ?\(| [-–—] /
// A bullet or an emoji before a heading, and a rule, a colon, an emoji or a count after it.
const DECORATION_PATTERN = /^[^\p{L}\d("“]+|([-*=: \p{So}]|\ufe0f|\(\d+\))+$/gu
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
  return translateConjunctions(cell)
    .trim()
    .split(/[\n,;&+/]| and /i)
    .map(collapseWhitespace)
}

/**
 * Returns the den that a text such as "Tigers - Mrs. Wren" names, or undefined if it is none. León,
 * Lobo and Lobos are also names, and need "Den" or a number.
 */
export function findDenName(text: string, knownDens: readonly string[]): string | undefined {
  return searchDenName(text, knownDens, PERSON_NAME_PATTERN)
}

/** Like findDenName, for a text that cannot be a last name. "Lobos" and "León:" are dens. */
export function findDenHeading(text: string, knownDens: readonly string[]): string | undefined {
  return searchDenName(text, knownDens, text.endsWith(':') ? undefined : FIRST_NAME_PATTERN)
}

/** Like findDenName, for a text in the position of a den. "León" is a den. */
export function findExpectedDen(text: string, knownDens: readonly string[]): string | undefined {
  return searchDenName(text, knownDens, undefined)
}

/** True for a text that names several ranks, such as "Tigers and Lions", unless it is a known den. */
export function isJointHeading(text: string, knownDens: readonly string[]): boolean {
  if (text.length > MAX_HEADING_LENGTH) {
    return false
  }
  const [title = ''] = text.replace(DECORATION_PATTERN, '').split(NOTE_SEPARATOR)
  const parts = splitDens(title.replace(/ dens$/i, '')).filter(Boolean)
  if (parts.length < 2 || isKnownDen(title, knownDens)) {
    return false
  }
  // In "León, Tigre", León is a scout.
  const findDen = /[,;]/.test(title) ? findDenHeading : findExpectedDen
  const ranks = parts.map((part) => findRank(findDen(part, knownDens) ?? ''))
  return ranks.every(Boolean) && new Set(ranks).size > 1
}

/** True if most of `values` are dens. León counts neither for nor against that. */
export function isDenColumn(values: readonly string[], knownDens: readonly string[]): boolean {
  return isMajority(
    values.filter((value) => !FIRST_NAME_PATTERN.test(value)),
    (value) => findDenHeading(value, knownDens),
  )
}

/** Returns "Wolf 3" for "Lobos 3", and any other text unchanged. It also translates a name. */
export function translateRank(text: string): string {
  const match = SPANISH_RANKS.find(({ pattern }) => pattern.test(text))
  const translatedText = match ? text.replace(match.pattern, ENGLISH_RANK_NAMES[match.rank]) : text
  const name = translatedText.replace(SPANISH_PREFIX_PATTERN, '')
  return name !== text && findRank(name) ? name : text
}

/** A Spanish rank that matches `namePattern` is a person's name. */
function searchDenName(
  text: string,
  knownDens: readonly string[],
  namePattern: RegExp | undefined,
): string | undefined {
  if (text.length > MAX_HEADING_LENGTH) {
    return undefined
  }
  const plainText = text.replace(DECORATION_PATTERN, '')
  const [firstPart = ''] = plainText.split(PART_SEPARATOR)
  const name = readDenCell(plainText, false)
  // In "Ava (2nd grade)", the grade is a scout's.
  const startsWithScout =
    name !== plainText &&
    firstPart !== plainText &&
    canBeName(firstPart) &&
    !/\bden\b/i.test(firstPart) &&
    !isAdultName(firstPart) &&
    !searchDenName(firstPart, knownDens, namePattern)
  if (startsWithScout) {
    return undefined
  }
  for (const candidate of new Set([name, name.split(PART_SEPARATOR)[0]!])) {
    if (isKnownDen(candidate, knownDens)) {
      return candidate
    }
    const den = namePattern?.test(candidate) ? candidate : translateRank(candidate)
    if (findRank(den) || UNRANKED_DEN_PATTERN.test(den)) {
      return den
    }
  }
  return undefined
}

function isKnownDen(text: string, knownDens: readonly string[]): boolean {
  return knownDens.some((den) => normalizeText(den) === normalizeText(text))
}

/** A bare number is a grade only in a grade column. Elsewhere it is a den's number. */
function findGradeRankName(text: string, isGradeColumn: boolean): string | undefined {
  const key = text.toLowerCase().replace(/grader?|grado|\.0$|[ .]/g, '')
  const isNumber = /^0?\d$/.test(key) && (isGradeColumn || /grad[eo]/i.test(text))
  const rank =
    RANKS[isNumber ? Number(key) : GRADE_PATTERNS.findIndex((pattern) => pattern.test(key))]
  return rank && ENGLISH_RANK_NAMES[rank]
}
