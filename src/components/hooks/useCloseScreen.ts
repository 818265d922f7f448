import { CommonActions, type NavigationAction, useNavigation } from '@react-navigation/native'

/**
 * Returns a function that closes the screen with `action` after asynchronous work. It does nothing
 * if the user has left meanwhile, because `action` would then close another screen.
 */
export function useCloseScreen(): (action?: NavigationAction) => void {
  const navigation = useNavigation()
  return (action = CommonActions.goBack()) => {
    if (navigation.isFocused()) {
      navigation.dispatch(action)
    }
  }
}
