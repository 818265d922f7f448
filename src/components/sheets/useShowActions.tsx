import ModalActions, { type SheetAction } from './ModalActions'
import { useShowSheet } from './useShowSheet'

/** Opens a menu of actions. Entries that are `false` are left out. */
export function useShowActions(): (title: string, actions: (SheetAction | false)[]) => void {
  const showSheet = useShowSheet()
  return (title, entries) => {
    const actions = entries.filter((entry) => entry !== false)
    showSheet((close) => <ModalActions actions={actions} onClose={close} title={title} />)
  }
}
