import { useNavigation } from '@react-navigation/native'
import { addListener, removeListener } from '@reduxjs/toolkit'
import { useEffect } from 'react'

import { useAppDispatch } from '../redux/hooks'
import { welcomeReset } from '../redux/settings/settingsSlice'

// The fixed key keeps the screen mounted through a repeated reset.
const WELCOME_ROUTE = { key: 'Welcome', name: 'Welcome' } as const

/** Replaces the history with Welcome, synchronously, whenever `welcomeReset` is dispatched. */
export function useWelcomeRedirect(): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()

  useEffect(() => {
    const listener = {
      actionCreator: welcomeReset,
      effect: (): void => navigation.reset({ index: 0, routes: [WELCOME_ROUTE] }),
    }
    dispatch(addListener(listener))
    return () => {
      dispatch(removeListener(listener))
    }
  }, [dispatch, navigation])
}
