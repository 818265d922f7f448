import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import { RADIUS, SCREEN_GUTTER, SHADOWS } from '../../global/theme/metrics'
import { useAppSelector } from '../../redux/hooks'
import ButtonAction from './ButtonAction'

type Props = { icon: LucideIcon; isDisabled?: boolean; label: string; onPress: () => void }

export default function ButtonFloating(props: Props): React.ReactElement {
  const hasToast = useAppSelector((state) => Boolean(state.toast ?? state.planning.undoableEdit))
  return (
    <View style={[styles.anchor, hasToast && styles.aboveToast]}>
      <ButtonAction {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  aboveToast: { bottom: 80 },
  anchor: {
    borderRadius: RADIUS.control,
    bottom: 16,
    boxShadow: SHADOWS.raised,
    maxWidth: '88%',
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
})
