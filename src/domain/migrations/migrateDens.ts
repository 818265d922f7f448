import type { Den } from '../../generated/api'
import { createArrayParser, parseText } from '../backup/valueParsers'
import { isEmptyDenName, parseDenName } from '../dens/denNames'
import { DEFAULT_YEAR_START_MONTH, getKindergartenYear } from '../dens/programYear'
import { RANKS } from '../dens/ranks'
import { deriveId } from '../records/deriveId'
import {
  addRecords,
  listValues,
  mapValues,
  type MigrationSet,
  NO_UNSENT_CHANGES,
  type StoredChange,
  type Values,
} from './MigrationSet'

export type DenOwner = Pick<MigrationSet, 'ownerId' | 'referenceDate'>

const parseNames = createArrayParser(parseText)

const TYPES_WITH_DEN_NAMES = ['scout', 'event', 'calendarSource']

/** Replaces version 1's den names with the ids of den records. */
export function migrateDens(set: MigrationSet): MigrationSet {
  const convertedSet = TYPES_WITH_DEN_NAMES.reduce(
    (result, recordType) => mapValues(result, recordType, (values) => convertValues(set, values)),
    set,
  )
  if (!set.isReplica) {
    return addRecords(convertedSet, 'den', listNamedDens(set))
  }
  // The server converts the names in its rows. Only this phone knows those in its unsent changes.
  const storedDens = listNamedDens({ ...set, ...NO_UNSENT_CHANGES })
  const creates = listNamedDens({ ...set, records: {} }).map(({ id, ...values }): StoredChange => ({
    operation: 'create',
    recordType: 'den',
    recordId: id,
    values,
  }))
  return {
    ...addRecords(convertedSet, 'den', storedDens),
    prerequisiteChanges: [...creates, ...convertedSet.prerequisiteChanges],
  }
}

/** Returns the distinct dens of `names`. The database migration derives the same ids. */
export function convertDenNames(
  { ownerId, referenceDate }: DenOwner,
  names: readonly string[],
): Den[] {
  const dens = [...new Set(names)]
    .map(parseDenName)
    .filter((name) => !isEmptyDenName(name))
    .map(({ label, rank }) => ({
      id: deriveId(ownerId, 'denName', rank ? RANKS.indexOf(rank) : null, label.toLowerCase()),
      kindergartenYear: getKindergartenYear(rank, referenceDate, DEFAULT_YEAR_START_MONTH),
      label,
      crossedOverOn: null,
      mergedIntoId: null,
    }))
  return dens.filter((den, index) => dens.findIndex(({ id }) => id === den.id) === index)
}

function listNamedDens(set: MigrationSet): Den[] {
  const names = TYPES_WITH_DEN_NAMES.flatMap((type) => listValues(set, type)).flatMap(listDenNames)
  return convertDenNames(set, names)
}

function listDenNames({ den, dens = [] }: Values): string[] {
  return parseNames(den === undefined ? dens : [den], 'dens')
}

function convertValues(owner: DenOwner, oldValues: Values): Values {
  const { den, dens, ...values } = oldValues
  const denIds = convertDenNames(owner, listDenNames(oldValues)).map(({ id }) => id)
  return {
    ...values,
    ...(den !== undefined && { denId: denIds[0] ?? null }),
    ...(dens !== undefined && { denIds }),
  }
}
