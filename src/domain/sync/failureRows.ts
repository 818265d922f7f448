import { groupBy } from '../collections'
import type { Failure, FailureGroup } from './failures'

export type FailureRow = { key: string; kind: 'failure' | 'group' | 'pack'; failures: FailureGroup }

/**
 * Groups failures by pack, then by meeting or event, or by record type if they have neither. A pack
 * has a row of its own only if there are several groups.
 */
export function listFailureRows(failures: readonly Failure[]): FailureRow[] {
  const hasSeveralGroups = groupBy(failures, getGroupKey).size > 1
  return [...groupBy(failures, ({ packId }) => packId)].flatMap(([packId, packFailures]) => [
    ...(hasSeveralGroups ? [buildRow('pack', packId, packFailures)] : []),
    ...[...groupBy(packFailures, getGroupKey)].flatMap(([key, group]) => [
      buildRow('group', key, group),
      ...group.map((failure) => buildRow('failure', String(failure.id), [failure])),
    ]),
  ])
}

function getGroupKey({ change, packId, parent }: Failure): string {
  return `${packId}/${parent?.id ?? change.recordType}`
}

function buildRow(kind: FailureRow['kind'], key: string, failures: Failure[]): FailureRow {
  return { key, kind, failures: failures as FailureGroup }
}
