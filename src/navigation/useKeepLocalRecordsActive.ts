import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import { useAppStore } from '../redux/hooks'
import { selectActivePackId, selectMembership } from '../redux/packs/packSelectors'
import { packActivated } from '../redux/packs/packsSlice'

/** Defers the activation of a pack, as after a sign-in, until the screen loses focus. */
export function useKeepLocalRecordsActive(isEnabled: boolean): void {
  const navigation = useNavigation()
  const store = useAppStore()

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined
      }
      let deferredPackId: string | null = null

      function deferActivePack(): void {
        const packId = selectActivePackId(store.getState())
        if (packId !== null && navigation.isFocused()) {
          deferredPackId = packId
          store.dispatch(packActivated(null))
        }
      }

      deferActivePack()
      // A subscriber runs before the next render, which would close a leader's form for a parent.
      const unsubscribe = store.subscribe(deferActivePack)
      return () => {
        unsubscribe()
        const state = store.getState()
        if (selectActivePackId(state) === null && selectMembership(state, deferredPackId)) {
          store.dispatch(packActivated(deferredPackId))
        }
      }
    }, [isEnabled, navigation, store]),
  )
}
