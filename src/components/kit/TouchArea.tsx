import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

import { useAcceptTap } from './DoubleTapGuard'

type Props = Omit<PressableProps, 'style'> & {
  /** Accepts rapid taps on one point. Defaults to true for a checkbox. */
  isRepeatable?: boolean
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button role, a pressed state and the double-tap guard. */
export default function TouchArea(props: Props): React.ReactElement {
  const {
    role = 'button',
    isRepeatable = role === 'checkbox',
    onPress,
    style,
    ...pressableProps
  } = props
  const acceptTap = useAcceptTap()

  function handlePress(event: GestureResponderEvent): void {
    if (acceptTap(event, { isRepeatable })) {
      onPress?.(event)
    }
  }

  return (
    <Pressable
      {...pressableProps}
      onPress={onPress && handlePress}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } })
