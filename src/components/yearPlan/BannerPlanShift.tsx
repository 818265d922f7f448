import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import { useTranslation } from 'react-i18next'

import { listDisplacedMeetings, type PlanMove } from '../../domain/yearPlan/planShift'
import type { Event } from '../../generated/api'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectTables } from '../../redux/planning/planningSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import { selectPlanMoves } from '../../redux/yearPlan/yearPlanSelectors'
import { movePlansWithUndo } from '../../redux/yearPlan/yearPlanThunks'
import { useToday } from '../hooks/useToday'
import BannerNotice from '../kit/BannerNotice'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalPlanShift from './ModalPlanShift'
import { useSkipPlans } from './useSkipPlans'

type Props = {
  /** Also offers to delete the plan. */
  canSkip?: boolean
  event: Event
  title?: string
}

/** Offers to move the plan of a canceled den meeting, or one of two plans at the same time. */
export default function BannerPlanShift(props: Props): React.ReactElement | null {
  const { canSkip, event, title } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  const skipPlans = useSkipPlans()
  const today = useToday()
  const hasDisplacedPlan = useAppSelector(
    (state) => listDisplacedMeetings(selectTables(state), event).length > 0,
  )
  if (!hasDisplacedPlan) {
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

  const skipAction = { label: t('yearPlan.skipPlan.action'), onPress: () => skipPlans(event) }
  return (
    <BannerNotice
      action={{ label: t('yearPlan.shift.action'), onPress: previewMoves }}
      icon={CalendarClock}
      message={t(event.canceledAt ? 'yearPlan.shift.offer' : 'yearPlan.shift.overlapOffer')}
      secondaryAction={canSkip ? skipAction : undefined}
      title={title}
      tone="primary"
    />
  )
}
