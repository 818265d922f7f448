import { useRef } from 'react'

import { yieldToUi } from '../../redux/yieldToUi'

type SaveThenClose = (saveEdit: () => boolean, closeScreen: () => void) => Promise<void>

/**
 * For a large edit, whose render should not share a task with the navigation. Once `saveEdit` has
 * returned true, `closeScreen` runs in the next task, and further calls do nothing.
 */
export function useSaveThenClose(): SaveThenClose {
  const hasSavedRef = useRef(false)
  return async (saveEdit, closeScreen) => {
    if (!hasSavedRef.current && saveEdit()) {
      hasSavedRef.current = true
      await yieldToUi()
      closeScreen()
    }
  }
}
