import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { LiveSession } from '../../domain/live/liveRun'
import { joinDetails } from '../../domain/text'
import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import { formatLivePace } from './runDisplay'
import { useProjection } from './useProjection'

type Props = { session: LiveSession }

export default function TagProjection(props: Props): React.ReactElement {
  const { session } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const { formatTime } = useClockFormat()
  const { endTime, minutesBehind } = useProjection(session)
  const tone = minutesBehind > 0 ? 'danger' : 'success'
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText align="center" color={tone} variant="control">
        {joinDetails(
          formatLivePace(minutesBehind),
          t('live.projectedEnd', { time: preventValueBreaks(formatTime(endTime)) }),
        )}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
})
