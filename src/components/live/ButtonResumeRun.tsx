import { StackActions, useNavigation } from '@react-navigation/native'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { FinishedRun } from '../../domain/live/summary'
import { isOverdue } from '../../domain/live/timing'
import { MINUTE_MS } from '../../domain/time/localTime'
import { useAppDispatch } from '../../redux/hooks'
import { continueRun } from '../../redux/live/liveThunks'
import { useClockValue } from '../hooks/useClockValue'
import ButtonLink from '../kit/ButtonLink'
import { useFinishOtherRun } from './useFinishOtherRun'

type Props = { run: FinishedRun }

/** Undoes Finish, for as long as the meeting could still be going on. */
export default function ButtonResumeRun(props: Props): React.ReactElement | null {
  const { run } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const finishOtherRun = useFinishOtherRun()
  const canResume = useClockValue((now) => !isOverdue(run, now), MINUTE_MS)
  if (!canResume) {
    return null
  }

  async function resumeRun(): Promise<void> {
    if (await finishOtherRun()) {
      dispatch(continueRun(run.meetingId))
      navigation.dispatch(StackActions.replace('LiveMeeting', { meetingId: run.meetingId }))
    }
  }

  return (
    <View style={styles.container}>
      <ButtonLink color="onHeader" icon={Play} label={t('live.resume')} onPress={resumeRun} />
    </View>
  )
}

const styles = StyleSheet.create({ container: { paddingRight: 10 } })
