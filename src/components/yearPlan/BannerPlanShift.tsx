import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useTranslation } from 'react-i18next'

import type { PlanMove } from '../../domain/yearPlan/planShift'
import type { Event } from '../../generated/api'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectEventMeetings } from '../../redux/meetings/meetingSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import { selectPlanMoves } from '../../redux/yearPlan/yearPlanSelectors'
import { movePlansWithUndo } from '../../redux/yearPlan/yearPlanThunks'
import { useToday } from '../hooks/useToday'
import BannerNotice from '../kit/BannerNotice'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalPlanShift from './ModalPlanShift'

type Props = { event: Event; title?: string }

/** Offers to move the plan of a canceled den meeting, whoever or whatever canceled it. */
export default function BannerPlanShift(props: Props): React.ReactElement | null {
  const { event, title } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  const today = useToday()
  const hasOpenPlan = useAppSelector((state) => {
    const meetings = selectEventMeetings(state, event.id)
    return meetings.length > 0 && meetings.every(({ completedAt }) => !completedAt)
  })
  if (!event.canceledAt || event.type !== 'den_meeting' || event.isAllDay || !hasOpenPlan) {
    return null
  }

  async function previewMoves(): Promise<void> {
    const moves = selectPlanMoves(store.getState(), event, today)
    if (moves.length === 0) {
      dispatch(toastShown(t('yearPlan.shift.noDate')))
      return
    }
    const chosenMoves = await showSheet<PlanMove[]>((close) => (
      <ModalPlanShift moves={moves} onClose={close} />
    ))
    if (chosenMoves) {
      dispatch(movePlansWithUndo(chosenMoves))
    }
  }

  return (
    <BannerNotice
      action={{ label: t('yearPlan.shift.action'), onPress: previewMoves }}
      icon={CalendarClock}
      message={t('yearPlan.shift.offer')}
      title={title}
      tone="primary"
    />
  )
}
