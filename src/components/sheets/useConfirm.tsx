import { useCallback } from 'react'

import ModalQuestion, { type Question } from './ModalQuestion'
import { useShowSheet } from './useShowSheet'

/** Asks a question. Resolves to true if confirmed, false if declined, and undefined if dismissed. */
export function useConfirm(): (question: Question) => Promise<boolean | undefined> {
  const showSheet = useShowSheet()
  return useCallback(
    (question) =>
      showSheet<boolean>((close) => <ModalQuestion {...question} onClose={close} />, {
        // A request names its own pack, and may be the one that leaves it.
        isPackIndependent: question.onConfirm !== undefined,
      }),
    [showSheet],
  )
}
