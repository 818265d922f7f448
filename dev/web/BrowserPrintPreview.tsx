import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { PREVIEW_WIDTH } from '../../src/domain/printing/stylesheet'
import type { PrintPreviewProps } from '../../src/global/services/Printer'

const FRAME_STYLE = {
  border: 0,
  position: 'absolute',
  transformOrigin: '0 0',
  width: PREVIEW_WIDTH,
} as const

/** An iframe ignores the document's viewport tag, so it is scaled to fit instead. */
export default function BrowserPrintPreview(props: PrintPreviewProps): React.ReactElement {
  const { markup, title } = props.document
  const [size, setSize] = useState({ height: 0, width: PREVIEW_WIDTH })
  const scale = size.width / PREVIEW_WIDTH
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.container}>
      <iframe
        sandbox=""
        srcDoc={markup}
        style={{ ...FRAME_STYLE, height: size.height / scale, transform: `scale(${scale})` }}
        title={title}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } })
