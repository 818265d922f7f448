import { MAX_DEN_LENGTH } from '../limits'
import { collapseWhitespace, normalizeText } from '../text'
import { type Rank, RANKS } from './ranks'

/** The parts of a den's name on one date. "Wolf 3" has the rank `wolf` and the label "3". */
export type DenName = { label: string; rank: Rank | undefined }

const RANK_PATTERNS: Record<Rank, RegExp> = {
  lion: /^lions?$/,
  tiger: /^tigers?$/,
  wolf: /^wol(f|fs|ves)$/,
  bear: /^bears?$/,
  webelos: /^webelos?$/,
  arrow_of_light: /^(aols?|arrows?oflights?)$/,
}

/** Returns the rank that `text` names, such as `wolf` for "wolves" and for "Wolf Den 3". */
export function findRank(text: string): Rank | undefined {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\bden\b|[\d\s#().:–-]/g, '')
  return RANKS.find((rank) => RANK_PATTERNS[rank].test(key))
}

/** The label is the number of a text that names a rank, and otherwise the whole text. */
export function parseDenName(text: string): DenName {
  const name = collapseWhitespace(text.normalize('NFKC'))
  const rank = findRank(name)
  const label = rank ? (name.match(/\d+/g) ?? []).join(' ') : name
  return { label: [...label].slice(0, MAX_DEN_LENGTH).join(''), rank }
}

/** True if the names may denote one den: they are equal, or one omits the label or is absent. */
export function areDenNamesCompatible(left?: DenName, right?: DenName): boolean {
  if (!left || !right || isEmptyDenName(left) || isEmptyDenName(right)) {
    return true
  }
  return left.rank === right.rank && (!left.label || !right.label || hasLabel(left, right.label))
}

export function isEmptyDenName({ label, rank }: DenName): boolean {
  return !rank && label === ''
}

/** Ignores letter case and accents. */
export function hasLabel(den: { label: string }, label: string): boolean {
  return normalizeText(den.label) === normalizeText(label)
}
