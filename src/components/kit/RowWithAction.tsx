import { StyleSheet, View } from 'react-native'

import { useHasLargeText } from '../hooks/useHasLargeText'
import { layoutStyles } from './layoutStyles'
import Row from './Row'

type Props = { action: React.ReactNode; children: React.ReactNode }

/** A pressable row with a separate control beside it. With large text, a wide one moves below. */
export default function RowWithAction(props: Props): React.ReactElement {
  const hasLargeText = useHasLargeText()
  return (
    <Row flexWrap={hasLargeText} gap={0} justifyContent="flex-end">
      <View style={hasLargeText ? styles.largeText : layoutStyles.grow}>{props.children}</View>
      {props.action}
    </Row>
  )
}

const styles = StyleSheet.create({ largeText: { flexBasis: '80%', flexGrow: 1 } })
