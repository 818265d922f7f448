import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectUnsavedCount } from '../../redux/session/sessionSelectors'
import { signOut } from '../../redux/session/sessionThunks'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that asks for confirmation, warning about unsent changes, then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const confirm = useConfirm()
  return () => {
    const count = selectUnsavedCount(store.getState())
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
