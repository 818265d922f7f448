import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countAttendees } from '../../domain/progress/attendance'
import { getAwardAdventureId, isAwardFinal } from '../../domain/progress/awardIdentity'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that asks before a meeting that holds progress is deleted. */
export function useConfirmProgressLoss(): (
  meeting: ResolvedMeeting,
) => Promise<boolean | undefined> {
  const { t } = useTranslation()
  const store = useAppStore()
  const confirm = useConfirm()
  return async (meeting) => {
    const source = selectProgressSource(store.getState())
    const awardCount = selectMeetingAwards(store.getState(), meeting.id).filter(
      (award) => isAwardFinal(award) && getAwardAdventureId(source, award),
    ).length
    const counts = {
      attendance: countAttendees(meeting),
      requirements: meeting.finishedRequirements.length,
      awards: awardCount,
    }
    const losses = (['attendance', 'requirements', 'awards'] as const)
      .filter((key) => counts[key] > 0)
      .map((key) => t(`progress.deleteMeeting.${key}`, { count: counts[key] }))
    if (losses.length === 0) {
      return true
    }
    return confirm({
      confirmLabel: t('meetings.menu.delete'),
      icon: Trash2,
      isDestructive: true,
      message: [t('progress.deleteMeeting.message'), ...losses].join('\n'),
      title: t('progress.deleteMeeting.title'),
    })
  }
}
