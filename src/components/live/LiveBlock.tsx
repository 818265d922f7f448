import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { extendBlock } from '../../domain/live/cues'
import { enterBlock, type LiveRun, pauseRun } from '../../domain/live/liveRun'
import { joinDetails } from '../../domain/text'
import type { Block } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { updateRun } from '../../redux/live/liveThunks'
import { useIsShortScreen } from '../hooks/useIsShortScreen'
import { useTitleVariant } from '../hooks/useTitleVariant'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import ScreenScroll from '../layout/ScreenScroll'
import { BLOCK_TYPE_STYLES } from '../meetings/blockTypeStyles'
import BannerCatchUp from './BannerCatchUp'
import ButtonLiveAwards from './ButtonLiveAwards'
import ButtonLiveControl from './ButtonLiveControl'
import { formatScriptPreview } from './formatScriptPreview'
import type { LivePanelName } from './LivePanel'
import TagProjection from './TagProjection'
import TimerRing from './TimerRing'

type Props = {
  block: Block
  blocks: readonly Block[]
  onOpenPanel: (panel: LivePanelName) => void
  run: LiveRun
}

/** The running block: its title, timer and controls. */
export default function LiveBlock(props: Props): React.ReactElement {
  const { block, blocks, onOpenPanel, run } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isShortScreen = useIsShortScreen()
  const titleVariant = useTitleVariant(block.title, 1)
  const isPaused = run.resumedAt === null

  function togglePause(): void {
    dispatch(updateRun(isPaused ? (current, now) => enterBlock(current, block.id, now) : pauseRun))
  }

  return (
    <ScreenScroll contentContainerStyle={[styles.content, isShortScreen && styles.shortContent]}>
      <Column gap={0}>
        <AppText
          align="center"
          color={BLOCK_TYPE_STYLES[block.type].tone}
          numberOfLines={1}
          variant="overline">
          {joinDetails(t(`meetings.blockTypes.${block.type}`), block.presenter)}
        </AppText>
        <AppText align="center" numberOfLines={2} role="heading" variant={titleVariant}>
          {block.title}
        </AppText>
      </Column>
      <TimerRing block={block} run={run} />
      <TagProjection blocks={blocks} run={run} />
      <Row flexWrap>
        <ButtonLiveControl
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'live.resume' : 'live.pause')}
          onPress={togglePause}
        />
        <ButtonLiveControl
          accessibilityLabel={t('live.addMinuteLabel')}
          icon={Plus}
          label={t('common.minutes', { count: 1 })}
          onPress={() => dispatch(updateRun((current, now) => extendBlock(current, block, now)))}
        />
        <ButtonLiveAwards meetingId={run.meetingId} onPress={() => onOpenPanel('awards')} />
      </Row>
      <BannerCatchUp blocks={blocks} run={run} />
      {block.notes !== '' && (
        <Row gap={16}>
          <AppText
            color="textMuted"
            numberOfLines={2}
            style={layoutStyles.grow}
            variant={isShortScreen ? 'detail' : 'body'}>
            {formatScriptPreview(block.notes)}
          </AppText>
          <ButtonLink label={t('live.script')} onPress={() => onOpenPanel('script')} />
        </Row>
      )}
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  shortContent: { gap: 8, paddingTop: 8 },
})
