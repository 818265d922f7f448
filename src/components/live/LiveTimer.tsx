import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { LiveSession } from '../../domain/live/liveRun'
import { joinDetails } from '../../domain/text'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import { useIsShortScreen } from '../hooks/useIsShortScreen'
import { useTitleVariant } from '../hooks/useTitleVariant'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import ScreenScroll from '../layout/ScreenScroll'
import BannerCatchUp from './BannerCatchUp'
import BannerOwnPart from './BannerOwnPart'
import BannerPractice from './BannerPractice'
import BannerRunConflict from './BannerRunConflict'
import RowTimerControls from './RowTimerControls'
import TagProjection from './TagProjection'
import TimerRing from './TimerRing'

type Props = { session: LiveSession }

/** The live view's Timer mode. */
export default function LiveTimer(props: Props): React.ReactElement {
  const { session } = props
  const { presenter, title, type } = session.currentBlock
  const { t } = useTranslation()
  const isShortScreen = useIsShortScreen()
  const titleVariant = useTitleVariant(title, 1)
  return (
    <ScreenScroll contentContainerStyle={[styles.content, isShortScreen && styles.shortContent]}>
      <BannerRunConflict meetingId={session.run.meetingId} />
      <Column gap={0}>
        <AppText
          align="center"
          color={BLOCK_TYPE_STYLES[type].tone}
          numberOfLines={1}
          variant="overline">
          {joinDetails(t(`meetings.blockTypes.${type}`), presenter)}
        </AppText>
        <AppText align="center" numberOfLines={2} role="heading" variant={titleVariant}>
          {title}
        </AppText>
      </Column>
      <TimerRing session={session} />
      <TagProjection session={session} />
      {session.role === 'follower' ? (
        <BannerOwnPart session={session} />
      ) : (
        <>
          <RowTimerControls session={session} />
          <BannerCatchUp session={session} />
        </>
      )}
      {session.role === 'practice' && <BannerPractice session={session} />}
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: 4 },
  shortContent: { gap: 8, paddingTop: 8 },
})
