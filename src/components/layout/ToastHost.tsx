import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent } from 'react-native'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { editUndone } from '../../redux/planning/planningSlice'
import { toastDismissed } from '../../redux/toast/toastSlice'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useAcceptTap } from '../kit/DoubleTapGuard'
import PaperThemeScope from '../kit/PaperThemeScope'

const TAB_BAR_CLEARANCE = 64

type Props = { footerOffset: number | undefined; isAboveSheet: boolean }

/** The app's one toast. redux/toast/toastListeners.ts times it. */
export default function ToastHost(props: Props): React.ReactElement | null {
  const { footerOffset, isAboveSheet } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const dispatch = useAppDispatch()
  const insets = useSafeAreaInsets()
  const acceptTap = useAcceptTap()
  const toastMessage = useAppSelector((state) => state.toast)
  const undoMessage = useAppSelector((state) => state.planning.undoableEdit?.message)
  const message = toastMessage ?? undoMessage
  useAnnouncement(message)

  if (message === undefined) {
    return null
  }
  const undoAction = {
    label: t('common.undo'),
    onPress: (event: GestureResponderEvent) => acceptTap(event) && dispatch(editUndone()),
  }
  // Snackbar adds the bottom inset itself.
  const bottom = footerOffset === undefined ? TAB_BAR_CLEARANCE : footerOffset - insets.bottom
  return (
    <PaperThemeScope>
      <Snackbar
        action={toastMessage === null ? undoAction : undefined}
        duration={Infinity}
        onDismiss={() => dispatch(toastDismissed())}
        style={[styles.toast, { borderColor: colors.headerControl }]}
        visible
        wrapperStyle={[
          isAboveSheet ? [styles.top, { top: insets.top }] : { bottom },
          toastMessage !== null && styles.passive,
        ]}>
        {message}
      </Snackbar>
    </PaperThemeScope>
  )
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  toast: { borderRadius: RADIUS.control, borderWidth: 1, marginHorizontal: 12 },
  top: { bottom: 'auto' },
})
