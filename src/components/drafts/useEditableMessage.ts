import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '../sheets/useConfirm'

export type EditableMessage = {
  /** Asks whether to replace the edited text with the generated text. */
  confirmReset: () => Promise<void>
  isEdited: boolean
  /** True if the generated text changed after the last edit. */
  isStale: boolean
  setText: (text: string) => void
  text: string
}

/** Follows `generatedText` until the user edits the message. */
export function useEditableMessage(generatedText: string): EditableMessage {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const [edit, setEdit] = useState<{ baseText: string; text: string }>()

  function setText(text: string): void {
    setEdit(text === generatedText ? undefined : { baseText: generatedText, text })
  }

  async function confirmReset(): Promise<void> {
    if (await confirm({ ...t('drafts.rewrite', { returnObjects: true }), icon: RotateCcw })) {
      setEdit(undefined)
    }
  }

  return {
    confirmReset,
    isEdited: edit !== undefined,
    isStale: edit !== undefined && edit.baseText !== generatedText,
    setText,
    text: edit?.text ?? generatedText,
  }
}
