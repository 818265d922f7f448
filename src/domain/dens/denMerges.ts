import type { Den } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import { buildUpdate, type Change } from '../records/changes'
import { listReferencedIds, REFERENCES } from '../records/references'
import { listRecords, type Tables } from '../records/tables'
import type { AnyRecord } from '../records/types'
import { areDuplicateDens } from './denDirectory'

/**
 * Moves every record of `source` to the den with `targetId`. When `mergedIntoId` arrives, the server
 * moves households, den leaders and the records that this phone has not seen.
 */
export function buildDenMerge(tables: Tables, source: Den, targetId: string): Change[] {
  function replaceId(value: unknown): unknown {
    const ids = listReferencedIds(value).map((id) => (id === source.id ? targetId : id))
    return Array.isArray(value) ? [...new Set(ids)] : targetId
  }

  const updates = REFERENCES.filter(({ to }) => to === 'den').flatMap(({ field, from }) =>
    listRecords(tables, from).flatMap((record) => {
      const value = (record as AnyRecord)[field]
      return listReferencedIds(value).includes(source.id)
        ? [buildUpdate(from, record, { [field]: replaceId(value) })]
        : []
    }),
  )
  return [...updates, buildUpdate('den', source, { mergedIntoId: targetId })]
}

/** Merges each of `dens` into a den of `tables` that is not among them and has its name. */
export function mergeIntoAddedDens(tables: Tables, dens: readonly Den[]): Tables {
  const addedDens = listRecords(tables, 'den').filter(
    ({ id }) => !dens.some((den) => den.id === id),
  )
  return dens.reduce((result, den) => {
    const target = addedDens.find((addedDen) => areDuplicateDens(den, addedDen))
    return target ? applyChanges(result, buildDenMerge(result, den, target.id)) : result
  }, tables)
}
