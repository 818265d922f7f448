import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'

import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'

/** A screen's scrolling content. Lists that grow with the data use a virtualized list instead. */
export default function ScreenScroll(props: ScrollViewProps): React.ReactElement {
  const { contentContainerStyle, ...scrollProps } = props
  const contentStyle = useScreenContentStyle()
  const scrollRef = useScrollToTopRef<React.ComponentRef<typeof ScrollView>>()
  return (
    <ScrollView
      contentContainerStyle={[contentStyle, styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      ref={scrollRef}
      {...scrollProps}
    />
  )
}

const styles = StyleSheet.create({ content: { gap: 12 } })
