import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { useConfirmDiscard } from '../sheets/useConfirmDiscard'

/**
 * Asks before a screen with unsaved input is closed. Returns a function that disables the guard,
 * to call after saving.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isDisabledRef = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action)
    }
  })

  return () => {
    isDisabledRef.current = true
  }
}
