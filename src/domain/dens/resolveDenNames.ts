import { normalizeText } from '../text'
import type { LocalDate } from '../time/localTime'
import { type DatedDen, type DenDirectory, findOrBuildDen, listActiveDens } from './denDirectory'
import { type DenName, hasLabel, isEmptyDenName, parseDenName } from './denNames'
import { ENGLISH_RANK_NAMES } from './ranks'

/**
 * Maps each den name of an imported file to a den, which may be unsaved. A name without a number
 * denotes the only den of its rank. That den takes the file's number if it has no label.
 */
export function resolveDenNames(
  directory: DenDirectory,
  texts: readonly string[],
  date: LocalDate,
): Map<string, DatedDen> {
  const dens = listActiveDens(directory, date)
  const entries = [...new Set(texts)]
    .map((text) => ({ name: parseDenName(text), text }))
    .filter(({ name }) => !isEmptyDenName(name))
  const allNames = [...dens, ...entries.map(({ name }) => name)]

  function resolveName({ label, rank }: DenName): DatedDen {
    if (!rank) {
      const namedDen = dens.find((den) => hasLabel(den, label) || hasFullName(den, label))
      return namedDen ?? findOrBuildDen(directory, { label, rank }, date)
    }
    const rankDens = dens.filter((den) => den.rank === rank)
    const labeledNames = allNames.filter((name) => name.rank === rank && name.label !== '')
    const [onlyLabel = '', ...otherLabels] = new Set(labeledNames.map((name) => name.label))
    if (rankDens.length > 1 || otherLabels.length > 0) {
      return findOrBuildDen(directory, { label, rank }, date)
    }
    const den = rankDens[0] ?? findOrBuildDen(directory, { label: onlyLabel, rank }, date)
    return { ...den, label: onlyLabel }
  }

  return new Map(entries.map(({ name, text }) => [text, resolveName(name)]))
}

function hasFullName({ label, rank }: DenName, text: string): boolean {
  return (
    rank !== undefined &&
    normalizeText(`${ENGLISH_RANK_NAMES[rank]} ${label}`) === normalizeText(text)
  )
}
