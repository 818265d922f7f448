import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'

import { type AwardedAdventure, groupByAdventure } from '../../domain/progress/completions'
import { formatScoutName } from '../../domain/scouts/names'
import { confirmAwards } from '../../redux/awards/earnedAwardThunks'
import { useAppDispatch } from '../../redux/hooks'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that asks whether to remove or keep awards that are no longer earned. */
export function useReviewUnearnedAwards(): (entries: readonly AwardedAdventure[]) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  return async (entries) => {
    const count = entries.length
    if (count === 0) {
      return
    }
    const lines = groupByAdventure(entries).map((group) =>
      t('progress.awards.unearnedLine', {
        award: group.adventure.name,
        names: group.entries.map(({ scout }) => formatScoutName(scout)).join(', '),
      }),
    )
    const shouldRemove = await confirm({
      cancelLabel: t('progress.awards.keep', { count }),
      confirmLabel: t('progress.awards.remove', { count }),
      icon: Award,
      message: [...lines, '', t('progress.awards.unearnedMessage', { count })].join('\n'),
      title: t('progress.awards.unearned', { count }),
    })
    const awards = entries.map(({ award }) => award)
    if (shouldRemove) {
      dispatch(deleteWithUndo('awardItem', awards, t('progress.awards.removedToast', { count })))
    } else if (shouldRemove === false) {
      dispatch(confirmAwards(awards))
    }
  }
}
