import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { RADIUS } from '../../global/theme/metrics'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { editUndone } from '../../redux/planning/planningSlice'
import { toastDismissed } from '../../redux/toast/toastSlice'

/** The app's one toast. redux/toast/toastListeners.ts times it. */
export default function ToastHost(): React.ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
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
      wrapperStyle={[styles.wrapper, toastMessage !== null && styles.passive]}>
      {message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  toast: { borderRadius: RADIUS.control, marginHorizontal: 12 },
  // Clears the tab bar and a screen's footer.
  wrapper: { bottom: 72 },
})
