import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useAppDispatch } from '../../redux/hooks'
import { welcomeReset } from '../../redux/settings/settingsSlice'

/** Returns a function that replaces the whole navigation history with Welcome. */
export function useOpenWelcome(): () => void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  return useCallback(() => {
    dispatch(welcomeReset())
    navigation.reset({ index: 0, routes: [{ name: 'Welcome' }] })
  }, [dispatch, navigation])
}
