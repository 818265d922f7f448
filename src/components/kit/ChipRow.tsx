import { useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'

type Props = { children: React.ReactNode; flexWrap?: boolean; startsAtEnd?: boolean }

/** Scrolls its chips from edge to edge of the screen, or wraps them onto more lines. */
export default function ChipRow(props: Props): React.ReactElement {
  const { children, flexWrap, startsAtEnd } = props
  const scrollRef = useRef<React.ComponentRef<typeof ScrollView>>(null)
  if (flexWrap) {
    return <View style={styles.wrapped}>{children}</View>
  }
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      onLayout={startsAtEnd ? () => scrollRef.current?.scrollToEnd({ animated: false }) : undefined}
      ref={scrollRef}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_GUTTER },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  wrapped: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
})
