import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { listLaterBlocks, type LiveSession } from '../../domain/live/liveRun'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useBackPress } from '../hooks/useBackPress'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import ScreenFooter from '../layout/ScreenFooter'
import ButtonSafety from '../safety/ButtonSafety'
import { useShowSheet } from '../sheets/useShowSheet'
import BarLive from './BarLive'
import BarLiveCompact from './BarLiveCompact'
import CardUpNext from './CardUpNext'
import LiveAwards from './LiveAwards'
import LiveScript from './LiveScript'
import LiveTimer from './LiveTimer'
import ModalRunOrder, { type RunOrderResult } from './ModalRunOrder'
import RowFollowerStatus from './RowFollowerStatus'
import RowRunnerControls from './RowRunnerControls'
import SegmentsLiveMode, { type LiveMode } from './SegmentsLiveMode'
import { useEndRun } from './useEndRun'

const MODE_CONTENT = { awards: LiveAwards, script: LiveScript, timer: LiveTimer }

type Props = { session: LiveSession }

/** Every mode shows the countdown, the next block and the safety button. */
export default function LiveRunView(props: Props): React.ReactElement {
  const { session } = props
  const { role, run } = session
  const insets = useSafeAreaInsets()
  const showSheet = useShowSheet()
  const { discardSession, finishSession } = useEndRun(session)
  const [mode, setMode] = useState<LiveMode>('timer')
  const ModeContent = MODE_CONTENT[mode]
  useBackPress(() => setMode('timer'), useIsFocused() && mode !== 'timer')

  async function showRunOrder(): Promise<void> {
    const result = await showSheet<RunOrderResult>((close) => (
      <ModalRunOrder meetingId={run.meetingId} onClose={close} />
    ))
    if (result === 'finish') {
      finishSession()
    } else if (result === 'discard') {
      await discardSession()
    }
  }

  return (
    <View style={[layoutStyles.grow, { paddingTop: insets.top }]}>
      {mode === 'timer' ? (
        <BarLive onShowBlocks={showRunOrder} session={session} />
      ) : (
        <BarLiveCompact session={session} />
      )}
      <Row gap={0} style={styles.modes}>
        <View style={layoutStyles.grow}>
          <SegmentsLiveMode onChange={setMode} session={session} value={mode} />
        </View>
        <ButtonSafety />
      </Row>
      <View style={layoutStyles.grow}>
        <ModeContent session={session} />
      </View>
      <ScreenFooter style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>
        <CardUpNext block={listLaterBlocks(run)[0]} />
        {role === 'follower' ? (
          <RowFollowerStatus session={session} />
        ) : (
          <RowRunnerControls onFinish={finishSession} run={run} />
        )}
      </ScreenFooter>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8 },
  modes: { paddingLeft: SCREEN_GUTTER, paddingRight: 10, paddingTop: 12 },
})
