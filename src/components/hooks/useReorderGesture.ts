import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'

const DRAG_ACTIVATION_DISTANCE = 8

/** A ReorderableList's `panGesture`. Its default also claims horizontal pans, such as swipe back. */
export function useReorderGesture(): ReturnType<typeof Gesture.Pan> {
  return useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  )
}
