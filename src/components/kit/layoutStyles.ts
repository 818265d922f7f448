import { StyleSheet } from 'react-native'

export const CONTENT_TOP_PADDING = 16

export const layoutStyles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
})
