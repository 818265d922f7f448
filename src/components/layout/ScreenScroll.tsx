import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'

import { layoutStyles } from '../kit/layoutStyles'

/** A screen's scrolling content. Lists that grow with the data use a virtualized list instead. */
export default function ScreenScroll(props: ScrollViewProps): React.ReactElement {
  const { contentContainerStyle, ...scrollProps } = props
  return (
    <ScrollView
      contentContainerStyle={[layoutStyles.screenContent, styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  )
}

const styles = StyleSheet.create({ content: { gap: 12 } })
