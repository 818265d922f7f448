import type { Scout } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { type DatedDen, type DenDirectory, findDen, sortDens } from '../dens/denDirectory'
import { resolveDenNames } from '../dens/resolveDenNames'
import { collapseWhitespace } from '../text'
import type { LocalDate } from '../time/localTime'
import { getInitial, getNameKey, type ScoutName } from './names'

export type ScoutDraft = Pick<Scout, 'denId' | 'firstName' | 'lastInitial'>
/** A scout with its den on one date. */
export type RosterScout = Scout & { den: DatedDen | undefined }
/** A scout of an imported file, with the den as the file spells it. */
export type ScoutRow = Pick<Scout, 'firstName' | 'lastInitial'> & { den: string }
/** What an imported file leaves open about a scout. */
type ImportHints = {
  /**
   * The name is on a later line of its cell, may repeat another, is one word where others have two,
   * or has three or more words.
   */
  ambiguity?: 'extraLine' | 'repeat' | 'singleName' | 'wordCount'
  /** Other readings of the name, and its nickname. The roster may have the scout under any. */
  otherNames?: ScoutName[]
}
/** `nameColumn` is the index of the column that the name came from. */
export type SheetScout = ScoutRow & ImportHints & { nameColumn?: number }
/** A scout of an imported file. Its den may be unsaved. */
export type ImportedScout = ScoutDraft & ImportHints & { den: DatedDen | undefined }
export type DenGroup = { den: DatedDen | undefined; scouts: RosterScout[] }

/** Trims the name and uppercases the initial. */
export function normalizeScout({ denId, firstName, lastInitial }: ScoutDraft): ScoutDraft {
  return { firstName: collapseWhitespace(firstName), lastInitial: getInitial(lastInitial), denId }
}

/** True if the name may be a repeat, a last name or an adult's, so that only a leader adds it. */
export function needsConfirmation({ ambiguity }: ImportHints): boolean {
  return ambiguity !== undefined && ambiguity !== 'wordCount'
}

export function listImportedNames(scout: ImportedScout): ScoutName[] {
  return [scout, ...(scout.otherNames ?? [])]
}

export function buildRoster(
  scouts: readonly Scout[],
  directory: DenDirectory,
  date: LocalDate,
): RosterScout[] {
  return [...groupBy(scouts, ({ denId }) => denId)].flatMap(([denId, denScouts]) => {
    const den = findDen(directory, denId, date)
    return denScouts.map((scout) => ({ ...scout, den }))
  })
}

/** Replaces the den name of each row with the den that it denotes on `date`. */
export function resolveScoutRows<Row extends ScoutRow>(
  rows: readonly Row[],
  directory: DenDirectory,
  date: LocalDate,
): (ImportedScout & Omit<Row, 'den'>)[] {
  const texts = rows.map(({ den }) => den)
  const densByText = resolveDenNames(directory, texts, date)
  return rows.map(({ den: text, ...row }) => {
    const den = densByText.get(text)
    return { ...row, den, denId: den?.id ?? null } as ImportedScout & Omit<Row, 'den'>
  })
}

/** Orders dens from youngest to oldest, with the scouts in no den last, and scouts by name. */
export function groupScoutsByDen(scouts: readonly RosterScout[]): DenGroup[] {
  const scoutsByDenId = groupBy(sortScouts(scouts), ({ den }) => den?.id)
  return [...listScoutDens(scouts), undefined]
    .map((den) => ({ den, scouts: scoutsByDenId.get(den?.id) ?? [] }))
    .filter((group) => group.scouts.length > 0)
}

export function listScoutDens(scouts: readonly Pick<RosterScout, 'den'>[]): DatedDen[] {
  return sortDens(scouts.flatMap(({ den }) => den ?? []))
}

function sortScouts(scouts: readonly RosterScout[]): RosterScout[] {
  return sortBy(
    scouts.map((scout) => ({ nameKey: getNameKey(scout), scout })),
    ({ nameKey }) => nameKey,
    ({ scout }) => scout.id,
  ).map(({ scout }) => scout)
}
