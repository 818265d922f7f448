import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatStandaloneDate } from '../../domain/time/formatting'
import type { AwardItem } from '../../generated/api'
import { moveAwards } from '../../redux/awards/awardMoves'
import { selectCarryOverTargets } from '../../redux/awards/awardTargets'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import ModalSearchList from '../forms/ModalSearchList'
import { useToday } from '../hooks/useToday'
import RowItem from '../kit/RowItem'
import TileDate from '../kit/TileDate'
import { useShowSheet } from '../sheets/useShowSheet'

/** Returns a function that asks for a later meeting, and moves awards of `meetingId` to it. */
export function useChooseAwardTarget(
  meetingId: string,
): (awards: readonly AwardItem[]) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  const today = useToday()

  return async (awards) => {
    const state = store.getState()
    const source = selectMeeting(state, meetingId)
    const targets = source ? selectCarryOverTargets(state, source, today, awards) : []
    if (!source || targets.length === 0) {
      dispatch(toastShown(t('awards.carryOver.noTarget', { count: awards.length })))
      return
    }
    const target = await showSheet<ResolvedMeeting>((close) => (
      <ModalSearchList
        getSearchText={({ title }) => title}
        items={targets}
        onDismiss={close}
        renderRow={(meeting) => (
          <RowItem
            detail={formatStandaloneDate(meeting.date, 'long')}
            leading={<TileDate date={meeting.date} />}
            onPress={() => close(meeting)}
            title={meeting.title}
          />
        )}
        title={t('awards.carryOver.chooseTitle')}
      />
    ))
    if (target) {
      dispatch(moveAwards(awards, source, target))
    }
  }
}
