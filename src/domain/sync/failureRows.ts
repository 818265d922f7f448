import { groupBy, sortBy } from '../collections'
import type { Failure, FailureGroup } from './failures'

export type FailureRow = {
  key: string
  kind: 'failure' | 'group' | 'pack' | 'summaries'
  failures: FailureGroup
}

/**
 * Groups failures by pack, then by meeting or event, or by record type if they have neither. Those
 * with a `summary` share one row. A pack has a row of its own only if there are several groups.
 */
export function listFailureRows(failures: readonly Failure[]): FailureRow[] {
  const hasSeveralGroups = groupBy(failures, getGroupKey).size > 1
  // The summaries have no header, so below a group they would appear to belong to it.
  const sortedFailures = sortBy(failures, ({ summary }) => Number(!summary))
  return [...groupBy(sortedFailures, ({ packId }) => packId)].flatMap(([packId, packFailures]) => [
    ...(hasSeveralGroups ? [buildRow('pack', packId, packFailures)] : []),
    ...[...groupBy(packFailures, getGroupKey)].flatMap(([key, group]) => listGroupRows(key, group)),
  ])
}

function listGroupRows(key: string, group: Failure[]): FailureRow[] {
  if (group[0]?.summary) {
    return [buildRow('summaries', key, group)]
  }
  return [
    buildRow('group', key, group),
    ...group.map((failure) => buildRow('failure', String(failure.id), [failure])),
  ]
}

function getGroupKey({ change, packId, parent, summary }: Failure): string {
  return `${packId}/${summary ? 'summaries' : (parent?.id ?? change.recordType)}`
}

function buildRow(kind: FailureRow['kind'], key: string, failures: Failure[]): FailureRow {
  return { key, kind, failures: failures as FailureGroup }
}
