import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useAppStore } from '../../redux/hooks'
import { selectHasPackOrRecords } from '../../redux/planning/planningSelectors'
import { welcomeReset } from '../../redux/settings/settingsSlice'

/** Returns a function that replaces the history with Home, or with Welcome if Home would be empty. */
export function useOpenHomeOrWelcome(): () => void {
  const navigation = useNavigation()
  const store = useAppStore()
  return useCallback(() => {
    const isEmpty = !selectHasPackOrRecords(store.getState())
    if (isEmpty) {
      store.dispatch(welcomeReset())
    }
    navigation.reset({ index: 0, routes: [{ name: isEmpty ? 'Welcome' : 'Tabs' }] })
  }, [navigation, store])
}
