import { normalizeText } from '../text'

const RANK_PATTERNS = Object.entries({
  Lion: /^lions?$/,
  Tiger: /^tigers?$/,
  Wolf: /^wol(f|fs|ves)$/,
  Bear: /^bears?$/,
  Webelos: /^webelos?$/,
  'Arrow of Light': /^(aols?|arrows?oflights?)$/,
})

/** Returns the rank that `den` names, such as "Wolf" for "wolves" and for "Wolf Den 3". */
export function findRank(den: string): string | undefined {
  const key = den
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\bden\b|[\d\s#().:–-]/g, '')
  return RANK_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0]
}

/** Returns the entry of `dens` that equals `den`, ignoring case and accents. */
export function findDen(den: string, dens: readonly string[]): string | undefined {
  const key = normalizeText(den)
  return dens.find((candidate) => normalizeText(candidate) === key)
}

/** Replaces each den with an entry of `knownDens`, else its rank, else its first spelling. */
export function normalizeDens<Row extends { den: string }>(
  rows: readonly Row[],
  knownDens: readonly string[],
): Row[] {
  const dens = [...new Set(rows.map(({ den }) => den))]
  const replacements = new Map(
    dens.map((den) => [den, findDen(den, knownDens) ?? findRank(den) ?? findDen(den, dens)]),
  )
  return rows.map((row) => ({ ...row, den: replacements.get(row.den) ?? row.den }))
}

/** True if either den is empty, or both have the same name or rank. */
export function areDensCompatible(left: string, right: string): boolean {
  return !left || !right || (findRank(left) ?? left) === (findRank(right) ?? right)
}
