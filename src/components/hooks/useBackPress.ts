import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's back button while mounted. The component mounted last receives it. */
export function useBackPress(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress()
    return true
  })
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handlePress)
      return () => subscription.remove()
    }
  }, [])
}
