import ModalSheet, { type ModalSheetProps } from './ModalSheet'
import { useConfirmDiscard } from './useConfirmDiscard'

type Props = ModalSheetProps & { isDirty: boolean }

/** A sheet that asks before a dismissal discards unsaved input. */
export default function ModalForm(props: Props): React.ReactElement {
  const { isDirty, onDismiss, ...sheetProps } = props
  const confirmDiscard = useConfirmDiscard()

  async function requestDismissal(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onDismiss()
    }
  }

  return <ModalSheet {...sheetProps} onDismiss={requestDismissal} />
}
