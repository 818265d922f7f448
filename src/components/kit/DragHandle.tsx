import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { Pressable, StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { layoutStyles } from './layoutStyles'

type Props = { onPressIn: () => void }

/** Screen readers skip it, so its row must offer accessibility actions that move the row. */
export default function DragHandle(props: Props): React.ReactElement {
  const { colors } = useAppTheme()
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPressIn={props.onPressIn}
      style={[layoutStyles.center, styles.handle]}
      testID="drag-handle">
      <GripVertical color={colors.outline} size={20} />
    </Pressable>
  )
}

const styles = StyleSheet.create({ handle: { alignSelf: 'stretch', width: MIN_TOUCH_TARGET } })
