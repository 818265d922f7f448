import { createChecklist } from '../../redux/checklists/checklistThunks'
import { useAppDispatch } from '../../redux/hooks'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalChecklistCreate, { type NewChecklist } from './ModalChecklistCreate'
import { useOpenChecklist } from './useOpenChecklist'

/** Returns a function that creates and opens a checklist: an event's, or the pack's for null. */
export function useNewChecklist(): (eventId: string | null) => Promise<void> {
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const openChecklist = useOpenChecklist()
  return async (eventId) => {
    const values = await showSheet<NewChecklist>((close) => (
      <ModalChecklistCreate onClose={close} scope={eventId === null ? 'pack' : 'event'} />
    ))
    if (values) {
      const id = dispatch(createChecklist({ eventId, title: values.title }, values.columns))
      openChecklist({ eventId, id })
    }
  }
}
