import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'

import { signOut } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { useConfirm } from '../sheets/useConfirm'
import { formatUnsavedWarning } from './formatUnsavedWarning'

/** Returns a function that asks for confirmation, warning about unsent work, then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  return () => {
    const warning = formatUnsavedWarning(store.getState())
    confirm({
      confirmLabel: t('account.signOut'),
      icon: LogOut,
      isDestructive: warning !== '',
      message: warning || t('account.signOutMessage'),
      onConfirm: () => dispatch(signOut()),
      title: t('account.signOutTitle'),
    })
  }
}
