import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'

type Props = ViewProps &
  Pick<ViewStyle, 'justifyContent' | 'rowGap'> & { flexWrap?: boolean; gap?: number }

export default function Row(props: Props): React.ReactElement {
  const { flexWrap = false, gap = 8, justifyContent, rowGap, style, ...viewProps } = props
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap, justifyContent, rowGap }, flexWrap && styles.wrap, style]}
    />
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
})
