import { useIsFocused } from '@react-navigation/native'
import { useContext, useEffect, useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { noticeSeen, type Receipt } from '../../redux/notices/noticesSlice'
import { HasOpenSheetContext } from '../sheets/useShowSheet'

const POLL_INTERVAL_MS = 700
// The screen's bar covers the content at the top, and the tabs or a footer at the bottom.
const TOP_BAR_HEIGHT = 56
const BOTTOM_BAR_HEIGHT = 76

/** Reports `id` as seen once the middle of its parent view is visible. It draws nothing. */
export default function ObserverSeen(props: Receipt): React.ReactElement | null {
  const { id, packId } = props
  const dispatch = useAppDispatch()
  const viewRef = useRef<React.ComponentRef<typeof View>>(null)
  const insets = useSafeAreaInsets()
  const minY = insets.top + TOP_BAR_HEIGHT
  const maxY = useWindowDimensions().height - insets.bottom - BOTTOM_BAR_HEIGHT
  const isFocused = useIsFocused()
  const hasOpenSheet = useContext(HasOpenSheetContext)
  const isForeground = useAppSelector((state) => state.status.isForeground)
  const isSeen = useAppSelector((state) => state.notices.seenIds.includes(id))
  const isObserving = !isSeen && isFocused && isForeground && !hasOpenSheet

  useEffect(() => {
    function reportIfVisible(): void {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        const middleY = y + height / 2
        if (middleY >= minY && middleY <= maxY) {
          dispatch(noticeSeen({ id, packId }))
        }
      })
    }

    // A view receives no event when it scrolls into the window.
    const timer = isObserving ? setInterval(reportIfVisible, POLL_INTERVAL_MS) : undefined
    return () => clearInterval(timer)
  }, [dispatch, id, isObserving, maxY, minY, packId])

  return isSeen ? null : (
    <View collapsable={false} ref={viewRef} style={[StyleSheet.absoluteFill, styles.view]} />
  )
}

const styles = StyleSheet.create({ view: { pointerEvents: 'none' } })
