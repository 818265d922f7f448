import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'

export const DOUBLE_TAP_TIMEOUT_MS = 350
const DOUBLE_TAP_RADIUS = 24

type Point = { x: number; y: number }
type AcceptTap = (event: GestureResponderEvent, options?: { isRepeatable?: boolean }) => boolean
type Props = { children: React.ReactNode }

const AcceptTapContext = createContext<AcceptTap>(() => true)

/** Returns a function that records a tap, and returns false for the second tap of a double tap. */
export function useAcceptTap(): AcceptTap {
  return useContext(AcceptTapContext)
}

/**
 * Keeps the second tap of a double tap from reaching whatever the first one put under the finger.
 * It covers only the tapped point, so the rest of the screen responds at once. Its parent must
 * fill the window.
 */
export default function DoubleTapGuard(props: Props): React.ReactElement {
  const [coveredPoint, setCoveredPoint] = useState<Point>()
  // After a slow render, the second tap can be queued before the cover is mounted.
  const lastTapRef = useRef<Point>(undefined)

  const acceptTap = useCallback<AcceptTap>((event, { isRepeatable = false } = {}) => {
    const point = getTapPoint(event)
    if (point && lastTapRef.current && areClose(point, lastTapRef.current)) {
      return false
    }
    if (point && !isRepeatable) {
      lastTapRef.current = point
      setCoveredPoint(point)
    }
    return true
  }, [])

  useEffect(() => {
    if (coveredPoint) {
      const timer = setTimeout(() => {
        lastTapRef.current = undefined
        setCoveredPoint(undefined)
      }, DOUBLE_TAP_TIMEOUT_MS)
      return () => clearTimeout(timer)
    }
  }, [coveredPoint])

  return (
    <AcceptTapContext value={acceptTap}>
      {props.children}
      {coveredPoint && (
        <View
          collapsable={false}
          style={[styles.cover, { left: coveredPoint.x, top: coveredPoint.y }]}
        />
      )}
    </AcceptTapContext>
  )
}

/** A press from a keyboard or a screen reader has no coordinates. */
function getTapPoint({ nativeEvent }: Partial<GestureResponderEvent>): Point | undefined {
  return nativeEvent?.pageX ? { x: nativeEvent.pageX, y: nativeEvent.pageY } : undefined
}

function areClose(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < DOUBLE_TAP_RADIUS
}

const styles = StyleSheet.create({
  cover: {
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
  },
})
