import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import { getMaxCount } from '../../domain/records/rules'
import type { ChecklistColumn } from '../../generated/api'
import { deleteColumn, moveColumnLeft } from '../../redux/checklists/checklistThunks'
import { useAppDispatch } from '../../redux/hooks'
import { useShowActions } from '../sheets/useShowActions'
import { useColumnForm } from './useColumnForm'

/** Returns a function that opens the menu of one of a checklist's `columns`. */
export function useColumnMenu(
  columns: readonly ChecklistColumn[],
): (column: ChecklistColumn) => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showActions = useShowActions()
  const { editColumn, openNewColumn } = useColumnForm(columns)
  const limit = getMaxCount('checklistColumn')
  const isFull = columns.length >= limit
  return (column) =>
    showActions(column.name, [
      {
        detail: column.isForFamilies
          ? t('checklists.column.shownAs', { label: column.familyLabel || column.name })
          : t('checklists.column.leadersOnly'),
        icon: Pencil,
        label: t('checklists.column.edit'),
        onPress: () => editColumn(column),
      },
      column !== columns[0] && {
        icon: ArrowLeft,
        label: t('checklists.column.moveLeft'),
        onPress: () => dispatch(moveColumnLeft(column)),
      },
      {
        detail: isFull ? t('checklists.column.limit', { limit }) : undefined,
        icon: Plus,
        isDisabled: isFull,
        label: t('checklists.column.add'),
        onPress: () => openNewColumn(column.checklistId),
      },
      {
        icon: Trash2,
        label: t('checklists.column.delete'),
        onPress: () => dispatch(deleteColumn(column)),
        tone: 'danger',
      },
    ])
}
