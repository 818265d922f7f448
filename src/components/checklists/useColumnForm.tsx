import { useTranslation } from 'react-i18next'

import { buildUpdate } from '../../domain/records/changes'
import type { ChecklistColumn } from '../../generated/api'
import { addColumn, type ColumnValues } from '../../redux/checklists/checklistThunks'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalColumn from './ModalColumn'

const NEW_COLUMN: ColumnValues = { familyLabel: '', isForFamilies: true, name: '' }

type ColumnForm = {
  editColumn: (column: ChecklistColumn) => Promise<void>
  openNewColumn: (checklistId: string) => Promise<void>
}

/** `columns` are those of one checklist. */
export function useColumnForm(columns: readonly ChecklistColumn[]): ColumnForm {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()

  function showForm(title: string, initialValues: ColumnValues): Promise<ColumnValues | undefined> {
    const otherNames = columns.filter((column) => column !== initialValues).map(({ name }) => name)
    return showSheet<ColumnValues>((close) => (
      <ModalColumn
        initialValues={initialValues}
        onClose={close}
        otherNames={otherNames}
        title={title}
      />
    ))
  }

  return {
    async editColumn(column) {
      const values = await showForm(t('checklists.column.edit'), column)
      if (values) {
        dispatch(saveChanges([buildUpdate('checklistColumn', column, values)]))
      }
    },
    async openNewColumn(checklistId) {
      const values = await showForm(t('checklists.column.add'), NEW_COLUMN)
      if (values) {
        dispatch(addColumn(checklistId, values))
      }
    },
  }
}
