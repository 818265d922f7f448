import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectUnsentCount } from '../../redux/planning/planningSelectors'
import { signOut } from '../../redux/session/sessionThunks'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that asks for confirmation, warning about unsent changes, then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  return () => {
    const state = store.getState()
    const count = selectUnsentCount(state) + state.planning.failures.length
    confirm({
      confirmLabel: t('account.signOut'),
      icon: LogOut,
      isDestructive: count > 0,
      message: count > 0 ? t('account.signOutUnsent', { count }) : t('account.signOutMessage'),
      onConfirm: () => dispatch(signOut()),
      title: t('account.signOutTitle'),
    })
  }
}
