import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import { sumBy } from '../../domain/collections'
import { formatScoutName } from '../../domain/scouts/names'
import type { Scout } from '../../generated/api'
import { selectScoutAwards } from '../../redux/awards/awardSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that confirms, deletes scouts with their awards, and resolves to true if so. */
export function useDeleteScouts(): (scouts: readonly Scout[]) => Promise<boolean | undefined> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  return async (scouts) => {
    const awardCount = sumBy(scouts, ({ id }) => selectScoutAwards(store.getState(), id).length)
    const values = { count: scouts.length, name: scouts[0] && formatScoutName(scouts[0]) }
    const isConfirmed = await confirm({
      confirmLabel: t('common.delete'),
      icon: Trash2,
      isDestructive: true,
      message: t('scouts.delete.awards', { count: awardCount }),
      title: t('scouts.delete.title', values),
    })
    if (isConfirmed) {
      dispatch(deleteWithUndo('scout', scouts, t('scouts.delete.deleted', values)))
    }
    return isConfirmed
  }
}
