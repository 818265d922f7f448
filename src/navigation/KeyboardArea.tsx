import { useEffect, useMemo, useState } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { layoutStyles } from '../components/kit/layoutStyles'

// The events that KeyboardAvoidingView follows.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide'

type Props = { children: React.ReactNode }

/** The window above the keyboard. The keyboard covers the bottom inset, which is then zero. */
export default function KeyboardArea(props: Props): React.ReactElement {
  const windowInsets = useSafeAreaInsets()
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false)
  const insets = useMemo(
    () => (isKeyboardVisible ? { ...windowInsets, bottom: 0 } : windowInsets),
    [isKeyboardVisible, windowInsets],
  )

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsKeyboardVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.grow}>
      <SafeAreaInsetsContext value={insets}>{props.children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  )
}
