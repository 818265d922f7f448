import {
  StackActions,
  type StaticScreenProps,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ThemeScope from '../../components/kit/ThemeScope'
import ScreenMissing from '../../components/layout/ScreenMissing'
import LiveRunView from '../../components/live/LiveRunView'
import { useServices } from '../../global/services/ServicesContext'
import { DARK_THEME } from '../../global/theme/theme'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import {
  selectActiveRun,
  selectFinishedRun,
  selectLiveSession,
} from '../../redux/live/liveSelectors'
import { requestNotificationPermission } from '../../redux/notifications/notificationThunks'
import { undoExpired } from '../../redux/planning/planningSlice'

/** Without parameters, it shows the meeting that this phone is running. */
type Props = StaticScreenProps<{ meetingId: string } | undefined>

export default function LiveMeeting(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { keepAwake } = useServices()
  const [activeMeetingId] = useState(() => selectActiveRun(store.getState())?.meetingId)
  const meetingId = props.route.params?.meetingId ?? activeMeetingId
  const session = useAppSelector((state) => selectLiveSession(state, meetingId))
  const finishedRun = useAppSelector((state) => selectFinishedRun(state, meetingId))
  const hasEnded = !session && finishedRun !== undefined
  const hasCues = session !== undefined && session.role !== 'follower'

  useEffect(() => {
    keepAwake.setKeepAwake(true)
    return () => keepAwake.setKeepAwake(false)
  }, [keepAwake])

  useEffect(() => {
    // The run leaves a deleted block only once the delete is committed.
    dispatch(undoExpired())
  }, [dispatch])

  useEffect(() => {
    if (hasCues) {
      // Background cues are notifications. The timer is already running behind the prompt.
      dispatch(requestNotificationPermission())
    }
  }, [dispatch, hasCues])

  useEffect(() => {
    // isFocused lags by a render when this screen closes itself.
    if (hasEnded && isFocused && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('MeetingSummary', { meetingId }))
    }
  }, [hasEnded, isFocused, meetingId, navigation])

  return (
    <ThemeScope theme={DARK_THEME}>
      <View style={styles.screen}>
        {session && <LiveRunView session={session} />}
        {!session && !hasEnded && isFocused && (
          <ScreenMissing message={t('live.missing.message')} title={t('live.missing.title')} />
        )}
      </View>
    </ThemeScope>
  )
}

const styles = StyleSheet.create({
  screen: { backgroundColor: DARK_THEME.colors.background, flex: 1 },
})
