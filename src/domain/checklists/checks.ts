import type { ChecklistColumn, RespondingHousehold } from '../../generated/api'
import { buildUpdate, type Change } from '../records/changes'

type CheckedHousehold = Pick<RespondingHousehold, 'id' | 'mergedIds'>

/** A household has the checks of every household that was merged into it. */
export function isHouseholdChecked(column: ChecklistColumn, household: CheckedHousehold): boolean {
  return listHouseholdIds(household).some((id) => column.checkedHouseholdIds.includes(id))
}

export function listUncheckedHouseholds<Household extends CheckedHousehold>(
  column: ChecklistColumn,
  households: readonly Household[],
): Household[] {
  const checkedIds = new Set(column.checkedHouseholdIds)
  return households.filter(
    (household) => !listHouseholdIds(household).some((id) => checkedIds.has(id)),
  )
}

export function getColumnProgress(
  column: ChecklistColumn,
  households: readonly CheckedHousehold[],
): { total: number; value: number } {
  const total = households.length
  return { total, value: total - listUncheckedHouseholds(column, households).length }
}

export function buildCheck(
  column: ChecklistColumn,
  household: CheckedHousehold,
  isChecked: boolean,
): Change {
  const ownIds = listHouseholdIds(household)
  const otherIds = column.checkedHouseholdIds.filter((id) => !ownIds.includes(id))
  return buildUpdate('checklistColumn', column, {
    checkedHouseholdIds: isChecked ? [...otherIds, household.id] : otherIds,
  })
}

function listHouseholdIds({ id, mergedIds }: CheckedHousehold): string[] {
  return [id, ...mergedIds]
}
