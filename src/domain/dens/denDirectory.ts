import type { Den, YearStartMonth } from '../../generated/api'
import { sortBy } from '../collections'
import { listDenIdParts } from '../records/denIdParts'
import { deriveAvailableId } from '../records/deriveId'
import { normalizeText } from '../text'
import type { LocalDate } from '../time/localTime'
import { type DenName, hasLabel } from './denNames'
import { getKindergartenYear, getProgramYear } from './programYear'
import { type Rank, RANKS } from './ranks'

/** A pack's dens, with what is needed to derive their ranks and the ids of new ones. */
export type DenDirectory = { dens: readonly Den[]; packId: string; yearStartMonth: YearStartMonth }

/** The rank and calendar year with which an upcoming den starts, or an ended den ended. */
type DenBoundary = { rank: Rank | undefined; year: number }

/** A den on one date. */
export type DatedDen = Den &
  (
    | { status: 'active'; rank: Rank | undefined }
    | { status: 'ended' | 'upcoming'; rank: undefined; boundary: DenBoundary }
  )

export function describeDen(den: Den, date: LocalDate, yearStartMonth: YearStartMonth): DatedDen {
  const { crossedOverOn, kindergartenYear } = den
  const getRank = (day: LocalDate): Rank | undefined =>
    kindergartenYear === null
      ? undefined
      : RANKS[getProgramYear(day, yearStartMonth) - kindergartenYear]
  const hasEndedEarly = crossedOverOn !== null && crossedOverOn < date
  const rank = getRank(hasEndedEarly ? crossedOverOn : date)
  if (kindergartenYear !== null && !rank) {
    return !hasEndedEarly && getProgramYear(date, yearStartMonth) < kindergartenYear
      ? { ...den, status: 'upcoming', rank, boundary: { rank: 'lion', year: kindergartenYear } }
      : describeEndedDen(den, { rank: 'arrow_of_light', year: kindergartenYear + RANKS.length })
  }
  return hasEndedEarly
    ? describeEndedDen(den, { rank, year: Number(crossedOverOn.slice(0, 4)) })
    : { ...den, status: 'active', rank }
}

function describeEndedDen(den: Den, boundary: DenBoundary): DatedDen {
  return { ...den, status: 'ended', rank: undefined, boundary }
}

/** Returns the den with `denId`, or the one that it was merged into. */
export function findDen(
  { dens, yearStartMonth }: DenDirectory,
  denId: string | null,
  date: LocalDate,
): DatedDen | undefined {
  const currentId = dens.find(({ id }) => id === denId)?.mergedIntoId ?? denId
  const den = dens.find(({ id }) => id === currentId)
  return den && describeDen(den, date, yearStartMonth)
}

/** Returns the dens with `denIds` in display order, whatever their status. */
export function listDens(
  directory: DenDirectory,
  denIds: readonly string[],
  date: LocalDate,
): DatedDen[] {
  return sortDens(denIds.flatMap((denId) => findDen(directory, denId, date) ?? []))
}

/** Omits the dens that have ended by `date`, and replaces a merged den. An unknown id is kept. */
export function listCurrentDenIds(
  directory: DenDirectory,
  denIds: readonly string[],
  date: LocalDate,
): string[] {
  const currentIds = denIds.flatMap((denId) => {
    const den = findDen(directory, denId, date)
    return den?.status === 'ended' ? [] : [den?.id ?? denId]
  })
  return [...new Set(currentIds)]
}

export function listActiveDens(
  { dens, yearStartMonth }: DenDirectory,
  date: LocalDate,
): DatedDen[] {
  return sortDens(
    dens
      .filter(({ mergedIntoId }) => mergedIntoId === null)
      .map((den) => describeDen(den, date, yearStartMonth))
      .filter(({ status }) => status === 'active'),
  )
}

/** What a picker offers: the active dens, and an unsaved den for each rank that has none. */
export function listDenChoices(directory: DenDirectory, date: LocalDate): DatedDen[] {
  const dens = listActiveDens(directory, date)
  const unsavedDens = RANKS.filter((rank) => !dens.some((den) => den.rank === rank)).map((rank) =>
    findOrBuildDen(directory, { label: '', rank }, date),
  )
  return sortDens([...dens, ...unsavedDens])
}

/** Returns the den that has `name` on `date`, or else an unsaved one with a derived id. */
export function findOrBuildDen(directory: DenDirectory, name: DenName, date: LocalDate): DatedDen {
  const { dens, packId, yearStartMonth } = directory
  const { label, rank } = name
  const existingDen = listActiveDens(directory, date).find(
    (den) => den.rank === rank && hasLabel(den, label),
  )
  if (existingDen) {
    return existingDen
  }
  const values = { kindergartenYear: getKindergartenYear(rank, date, yearStartMonth), label }
  const isTaken = (id: string): boolean => dens.some((den) => den.id === id)
  const id = deriveAvailableId(packId, listDenIdParts(values), isTaken)
  return { ...values, id, crossedOverOn: null, mergedIntoId: null, rank, status: 'active' }
}

/** Returns the distinct dens from youngest to oldest, then those without a rank, then by label. */
export function sortDens(dens: readonly DatedDen[]): DatedDen[] {
  return sortBy(
    [...new Map(dens.map((den) => [den.id, den])).values()],
    ({ kindergartenYear }) => -(kindergartenYear ?? 0),
    ({ label }) => Number(label) || 0,
    ({ label }) => normalizeText(label),
    ({ id }) => id,
  )
}

/** True for two different dens, neither ended early nor merged, that always have the same name. */
export function areDuplicateDens(left: Den, right: Den): boolean {
  return (
    left.id !== right.id &&
    [left, right].every((den) => den.crossedOverOn === null && den.mergedIntoId === null) &&
    left.kindergartenYear === right.kindergartenYear &&
    hasLabel(left, right.label)
  )
}
