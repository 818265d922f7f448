import { v4 as createUuid } from 'uuid'

import { buildRecord } from '../../src/domain/records/buildRecord'
import { buildCreate } from '../../src/domain/records/changes'
import type { Checklist, ChecklistColumn } from '../../src/generated/api'
import { pushRecords, type TestMember } from './TestApi'

export function buildChecklistColumn(values: Partial<ChecklistColumn> = {}): ChecklistColumn {
  return buildRecord('checklistColumn', {
    id: createUuid(),
    checklistId: createUuid(),
    order: 0,
    name: 'Fee',
    isForFamilies: true,
    ...values,
  })
}

/** `values` has either an `eventId` or a `title`. */
export async function createChecklist(
  leader: TestMember,
  values: Partial<Checklist>,
  columnValues: Partial<ChecklistColumn>[],
) {
  const checklist = buildRecord('checklist', { id: createUuid(), ...values })
  const columns = columnValues.map((entry, order) =>
    buildChecklistColumn({ checklistId: checklist.id, order, ...entry }),
  )
  await pushRecords(leader, [
    buildCreate('checklist', checklist),
    ...columns.map((column) => buildCreate('checklistColumn', column)),
  ])
  return { checklist, columns }
}
