import { StyleSheet, View, type ViewProps } from 'react-native'

type Props = ViewProps & { gap?: number; spreads?: boolean; wraps?: boolean }

export default function Row(props: Props): React.ReactElement {
  const { gap = 8, spreads = false, style, wraps = false, ...viewProps } = props
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap }, spreads && styles.spread, wraps && styles.wrap, style]}
    />
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
})
