import { StyleSheet, View } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'

type Props = { children: React.ReactNode; color?: string; overlap?: number }

/** Continues the header's color behind the top of its child, which then straddles the edge. */
export default function HeaderEdge(props: Props): React.ReactElement {
  const { colors } = useAppTheme()
  const { children, color = colors.header, overlap = 36 } = props
  return (
    <View style={styles.container}>
      <View style={[styles.strip, { backgroundColor: color, height: overlap }]} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_GUTTER, zIndex: 1 },
  // The strip starts one point early to cover the seam that fractional layout leaves.
  strip: { left: 0, position: 'absolute', right: 0, top: -1 },
})
