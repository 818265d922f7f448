import type { LucideIcon } from 'lucide-react-native'
import { useContext } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { RADIUS, SCREEN_GUTTER, SHADOWS } from '../../global/theme/metrics'
import { useAppSelector } from '../../redux/hooks'
import ButtonAction from './ButtonAction'
import { ContentInsetContext } from './useScreenContentStyle'

// At 100% text size. The toast grows with the text.
const TOAST_CLEARANCE = 80

type Props = { icon: LucideIcon; isDisabled?: boolean; label: string; onPress: () => void }

export default function ButtonFloating(props: Props): React.ReactElement {
  const hasToast = useAppSelector((state) => Boolean(state.toast ?? state.planning.undoableEdit))
  const { fontScale } = useWindowDimensions()
  const contentInset = useContext(ContentInsetContext)
  const margin = hasToast ? TOAST_CLEARANCE * Math.max(fontScale, 1) : 16
  return (
    <View style={[styles.anchor, { bottom: contentInset + margin }]}>
      <ButtonAction {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  anchor: {
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.raised,
    maxWidth: '88%',
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
})
