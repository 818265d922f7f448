import { v4 as createUuid } from 'uuid'

import { ApiError } from '../../api/ApiError'
import * as notificationsApi from '../../api/notifications'
import { buildCheck, isHouseholdChecked } from '../../domain/checklists/checks'
import { buildCreate, buildUpdate, type Change } from '../../domain/records/changes'
import { deriveAvailableId, deriveId } from '../../domain/records/deriveId'
import type { Checklist, ChecklistColumn, RespondingHousehold } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectPackProfile } from '../packs/packSelectors'
import { selectHasUnsentChanges, selectRecord } from '../planning/planningSelectors'
import { deleteWithUndo, saveChanges } from '../planning/planningThunks'
import { syncPack } from '../sync/syncPack'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk, RootState } from '../types'
import { selectColumns, selectEventChecklist } from './checklistSelectors'

export type ColumnValues = Pick<ChecklistColumn, 'familyLabel' | 'isForFamilies' | 'name'>

/** Returns the checklist's id. If the event has one already, `columns` are added to it. */
export function createChecklist(
  values: Omit<Checklist, 'id'>,
  columns: readonly ColumnValues[],
): AppThunk<string> {
  return (dispatch, getState) => {
    const state = getState()
    const id =
      values.eventId === null ? createUuid() : selectEventChecklistId(state, values.eventId)
    dispatch(
      saveChanges([
        buildCreate('checklist', { ...values, id }),
        ...buildColumnCreates(state, id, columns),
      ]),
    )
    return id
  }
}

export function addColumn(checklistId: string, values: ColumnValues): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveChanges(buildColumnCreates(getState(), checklistId, [values])))
}

export function moveColumnLeft({ checklistId, id }: ChecklistColumn): AppThunk {
  return (dispatch, getState) => {
    const columns = selectColumns(getState(), checklistId)
    const index = columns.findIndex((column) => column.id === id)
    if (index > 0) {
      columns.splice(index - 1, 0, ...columns.splice(index, 1))
      dispatch(
        saveChanges(
          columns.map((column, order) => buildUpdate('checklistColumn', column, { order })),
        ),
      )
    }
  }
}

/** An event's checklist is deleted with its last column. */
export function deleteColumn(column: ChecklistColumn): AppThunk {
  return (dispatch, getState) => {
    const checklist = selectRecord(getState(), 'checklist', column.checklistId)
    const isLastColumn = selectColumns(getState(), column.checklistId).every(
      ({ id }) => id === column.id,
    )
    const message = i18n.t('checklists.column.deleted', { name: column.name })
    dispatch(
      checklist?.eventId && isLastColumn
        ? deleteWithUndo('checklist', [checklist], message)
        : deleteWithUndo('checklistColumn', [column], message),
    )
  }
}

/** Reads the current column, because a second tap can arrive before its row renders again. */
export function toggleCheck(columnId: string, household: RespondingHousehold): AppThunk {
  return (dispatch, getState) => {
    const column = selectRecord(getState(), 'checklistColumn', columnId)
    if (column) {
      dispatch(saveChanges([buildCheck(column, household, !isHouseholdChecked(column, household))]))
    }
  }
}

export function remindUncheckedHouseholds(columnId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const packId = selectPackProfile(getState()).id
    // The server chooses the recipients, so it needs this phone's checks first.
    await dispatch(syncPack(packId))
    if (selectHasUnsentChanges(getState(), [columnId])) {
      throw new ApiError('network', `Column ${columnId} has unsent changes.`)
    }
    const { householdCount } = await notificationsApi.remindUncheckedHouseholds(
      http,
      packId,
      columnId,
    )
    dispatch(toastShown(i18n.t('checklists.remind.sent', { count: householdCount })))
  }
}

function selectEventChecklistId(state: RootState, eventId: string): string {
  return (
    selectEventChecklist(state, eventId)?.id ??
    deriveId(selectPackProfile(state).id, 'checklist', eventId)
  )
}

/** Derives the ids, so that two leaders who each add "Fee" add one column. */
function buildColumnCreates(
  state: RootState,
  checklistId: string,
  columns: readonly ColumnValues[],
): Change[] {
  const storedColumns = selectColumns(state, checklistId)
  const firstOrder = (storedColumns.at(-1)?.order ?? -1) + 1
  return columns.map((values, index) => {
    const id = deriveAvailableId(
      selectPackProfile(state).id,
      ['checklistColumn', checklistId, values.name],
      (candidateId) =>
        storedColumns.some((column) => column.id === candidateId && column.name !== values.name),
    )
    return buildCreate('checklistColumn', { ...values, checklistId, id, order: firstOrder + index })
  })
}
