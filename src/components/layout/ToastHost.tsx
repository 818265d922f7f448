import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADIUS } from '../../global/theme/metrics'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { editUndone } from '../../redux/planning/planningSlice'
import { toastDismissed } from '../../redux/toast/toastSlice'

type Props = { isAboveSheet: boolean }

/** The app's one toast. redux/toast/toastListeners.ts times it. */
export default function ToastHost(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const insets = useSafeAreaInsets()
  const toastMessage = useAppSelector((state) => state.toast)
  const undoMessage = useAppSelector((state) => state.planning.undoableEdit?.message)
  const message = toastMessage ?? undoMessage
  if (message === undefined) {
    return null
  }
  const undoAction = { label: t('common.undo'), onPress: () => dispatch(editUndone()) }
  return (
    <Snackbar
      action={toastMessage === null ? undoAction : undefined}
      duration={Infinity}
      onDismiss={() => dispatch(toastDismissed())}
      style={styles.toast}
      visible
      wrapperStyle={[
        props.isAboveSheet ? [styles.top, { top: insets.top }] : styles.bottom,
        toastMessage !== null && styles.passive,
      ]}>
      {message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  toast: { borderRadius: RADIUS.control, marginHorizontal: 12 },
  // Clears the tab bar and a screen's footer.
  bottom: { bottom: 72 },
  top: { bottom: 'auto' },
})
