import { CommonActions, useNavigation } from '@react-navigation/native'

import { skipExitGuards } from '../components/forms/useExitGuard'
import { useActionListener } from '../components/hooks/useActionListener'
import { welcomeReset } from '../redux/settings/settingsSlice'

// The fixed key keeps the screen mounted through a repeated reset.
const RESET_ACTION = CommonActions.reset({
  index: 0,
  routes: [{ key: 'Welcome', name: 'Welcome' }],
})

/** Replaces the history with Welcome, synchronously, whenever `welcomeReset` is dispatched. */
export function useWelcomeRedirect(): void {
  const navigation = useNavigation()
  useActionListener(welcomeReset, () => navigation.dispatch(skipExitGuards(RESET_ACTION)))
}
