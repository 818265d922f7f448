import ClipboardX from 'lucide-react-native/icons/clipboard-x'
import { useTranslation } from 'react-i18next'

import { joinParagraphs } from '../../domain/text'
import { listDisplacedMeetings } from '../../domain/yearPlan/planShift'
import type { Event } from '../../generated/api'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { selectTables } from '../../redux/planning/planningSelectors'
import { skipPlansWithUndo } from '../../redux/yearPlan/yearPlanThunks'
import { useConfirmProgressLoss } from '../meetings/useConfirmProgressLoss'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that deletes an event's displaced plans, after a confirmation. */
export function useSkipPlans(): (event: Event) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  const confirmProgressLoss = useConfirmProgressLoss()
  return async (event) => {
    const state = store.getState()
    const meetings = listDisplacedMeetings(selectTables(state), event).flatMap(
      ({ id }) => selectMeeting(state, id) ?? [],
    )
    const awardCount = meetings.flatMap(({ id }) => selectMeetingAwards(state, id)).length
    let isConfirmed = await confirm({
      cancelLabel: t('yearPlan.skipPlan.cancel'),
      confirmLabel: t('yearPlan.skipPlan.confirm'),
      icon: ClipboardX,
      isDestructive: true,
      message: joinParagraphs(
        t('yearPlan.skipPlan.message', { title: meetings.map(({ title }) => title).join(', ') }),
        awardCount > 0 && t('yearPlan.skipPlan.awards', { count: awardCount }),
      ),
      title: t('yearPlan.skipPlan.title'),
    })
    for (const meeting of meetings) {
      isConfirmed &&= await confirmProgressLoss(meeting)
    }
    if (isConfirmed) {
      dispatch(skipPlansWithUndo(meetings.map(({ record }) => record)))
    }
  }
}
