import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

/**
 * The system's setting, which is false on the first render. Unlike Reanimated's synchronous
 * useReducedMotion, it does not evaluate that library at launch.
 */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false)
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced)
  }, [])
  return isMotionReduced
}
