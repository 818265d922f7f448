import { StyleSheet, View } from 'react-native'

import { formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import type { Tone } from '../../global/theme/colors'
import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'

type Props = { caption?: 'shortMonth' | 'weekday'; date: LocalDate; tone?: Tone }

export default function TileDate(props: Props): React.ReactElement {
  const { caption = 'weekday', date, tone = 'primary' } = props
  const { colors } = useAppTheme()
  return (
    <View style={[layoutStyles.center, styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText color={tone} style={styles.caption} variant="overline">
        {formatDate(date, caption)}
      </AppText>
      <AppText color={tone} variant="title">
        {formatDate(date, 'day')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  caption: { fontSize: 11, lineHeight: 14 },
  tile: { borderRadius: RADIUS.control, minHeight: 50, minWidth: 46, paddingHorizontal: 4 },
})
