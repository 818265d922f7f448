import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'

type UnguardedAction = NavigationAction & { skipsExitGuards: true }

/** Intercepts an action that would close the screen. `onExit` dispatches it to let it proceed. */
export function useExitGuard(isEnabled: boolean, onExit: (action: NavigationAction) => void): void {
  const navigation = useNavigation()
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if ('skipsExitGuards' in action) {
      navigation.dispatch(action)
    } else {
      onExit(action)
    }
  })
}

/** Returns a copy of `action` that closes screens without a question, even about unsaved input. */
export function skipExitGuards(action: NavigationAction): UnguardedAction {
  return { ...action, skipsExitGuards: true }
}
