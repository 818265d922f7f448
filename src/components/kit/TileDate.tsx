import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import type { Tone } from '../../global/theme/colors'
import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { MAX_TILE_FONT_SCALE } from '../../global/theme/typography'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'

const MIN_WIDTH = 46

type Props = { caption?: 'shortMonth' | 'weekday'; date: LocalDate; tone?: Tone }

export default function TileDate(props: Props): React.ReactElement {
  const { caption = 'weekday', date, tone = 'primary' } = props
  const { colors } = useAppTheme()
  const minWidth = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TILE_FONT_SCALE)
  const backgroundColor = colors[`${tone}Tint`]
  return (
    <View style={[layoutStyles.center, styles.tile, { backgroundColor, minWidth }]}>
      <AppText
        color={tone}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={styles.caption}
        variant="overline">
        {formatDate(date, caption)}
      </AppText>
      <AppText color={tone} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} variant="title">
        {formatDate(date, 'day')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  caption: { fontSize: 11, lineHeight: 14 },
  tile: { borderRadius: RADIUS.control, minHeight: 50, padding: 5 },
})
