import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'

import { useConfirmDiscard } from '../sheets/useConfirmDiscard'
import { useExitGuard } from './useExitGuard'

/**
 * Asks before a screen with unsaved input is closed. Returns a function that disables the guard,
 * to call after saving.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isDisabledRef = useRef(false)

  useExitGuard(isDirty, async (action) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(action)
    }
  })

  return () => {
    isDisabledRef.current = true
  }
}
