import Hand from 'lucide-react-native/icons/hand'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { LiveSession } from '../../domain/live/liveRun'
import { joinDetails } from '../../domain/text'
import { HOUR_MS, MINUTE_MS } from '../../domain/time/localTime'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectHasRunnerLostAccess, selectRunnerName } from '../../redux/live/liveSelectors'
import { takeOverRun } from '../../redux/live/liveThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { useConfirm } from '../sheets/useConfirm'
import { MAX_PINNED_FONT_SCALE } from './runDisplay'
import { useFinishOtherRun } from './useFinishOtherRun'
import { useRunClock } from './useRunClock'

type Props = { session: LiveSession }

/** Says who runs the meeting and how old their last step is, and offers to take over. */
export default function RowFollowerStatus(props: Props): React.ReactElement {
  const { session } = props
  const { meetingId, runnerUserId, updatedAt } = session.run
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const finishOtherRun = useFinishOtherRun()
  const isOffline = useAppSelector(selectIsOffline)
  const name =
    useAppSelector((state) => selectRunnerName(state, runnerUserId)) || t('live.anotherLeader')
  const hasRunnerLostAccess = useAppSelector((state) =>
    selectHasRunnerLostAccess(state, runnerUserId),
  )
  const age = useRunClock(session, (now) => formatAge(now - Date.parse(updatedAt)))

  function formatAge(ageMs: number): string {
    return ageMs < HOUR_MS
      ? t('live.follow.minutesAgo', { count: Math.max(Math.floor(ageMs / MINUTE_MS), 0) })
      : t('live.follow.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) })
  }

  function confirmTakeover(): Promise<boolean | undefined> {
    return confirm({
      confirmLabel: t('live.takeOver.confirm'),
      icon: Hand,
      message: t(isOffline ? 'live.takeOver.offlineMessage' : 'live.takeOver.message', { name }),
      title: t('live.takeOver.title'),
    })
  }

  async function requestTakeover(): Promise<void> {
    if ((hasRunnerLostAccess || (await confirmTakeover())) && (await finishOtherRun())) {
      dispatch(takeOverRun(meetingId))
    }
  }

  return (
    <Row gap={12} style={styles.row}>
      <Column accessible flexGrow gap={0}>
        <AppText maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} numberOfLines={2} variant="control">
          {hasRunnerLostAccess ? t('live.follow.noRunner') : t('live.follow.runner', { name })}
        </AppText>
        <AppText
          color={isOffline ? 'warning' : 'textMuted'}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          numberOfLines={2}
          variant="detail">
          {joinDetails(isOffline && t('sync.offline'), age)}
        </AppText>
      </Column>
      <ButtonAction
        label={t('live.takeOver.action')}
        onPress={requestTakeover}
        variant={hasRunnerLostAccess ? 'accent' : 'tonal'}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ row: { minHeight: 60 } })
