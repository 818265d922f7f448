import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'

import type { PrintPreviewProps } from '../global/services/Printer'

// WebView opens a URL outside originWhitelist in the system browser. Allowing every origin sends
// each navigation to onShouldStartLoadWithRequest instead, which accepts only the document.
const ALL_ORIGINS = ['*']

export default function NativePrintPreview(props: PrintPreviewProps): React.ReactElement {
  return (
    <WebView
      dataDetectorTypes={['none']}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      originWhitelist={ALL_ORIGINS}
      source={{ html: props.document.markup }}
      style={styles.webView}
      textZoom={100}
    />
  )
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } })
