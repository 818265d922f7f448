import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's back button while `isEnabled`. The handler enabled last receives it. */
export function useBackPress(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(() => {
    onPress()
    return true
  })
  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handlePress)
      return () => subscription.remove()
    }
  }, [isEnabled])
}
