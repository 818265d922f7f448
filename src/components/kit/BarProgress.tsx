import { StyleSheet, View } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'

type Props = { color?: ColorName; fraction: number }

/** Decorative: the text beside it states the same figures. */
export default function BarProgress(props: Props): React.ReactElement {
  const { color = 'success', fraction } = props
  const { colors } = useAppTheme()
  const width = `${Math.min(fraction, 1) * 100}%` as const
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, { backgroundColor: colors[color], width }]} />
    </View>
  )
}

const styles = StyleSheet.create({ bar: { borderRadius: 3, height: 6 } })
