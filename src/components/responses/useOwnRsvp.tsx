import { useTranslation } from 'react-i18next'

import type { RsvpValues } from '../../domain/responses/rsvp'
import type { FamilyRsvp, RsvpAnswer } from '../../generated/api'
import { selectCalendarEvent } from '../../redux/calendar/calendarSelectors'
import { selectHasKnownParty, selectOwnParty, selectOwnRsvp } from '../../redux/feeds/feedSelectors'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { saveRsvp } from '../../redux/responses/rsvpThunks'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalRsvp from './ModalRsvp'

type OwnRsvp = {
  rsvp: FamilyRsvp | undefined
  editRsvp: (initialValues: RsvpValues) => void
  /** Saves at once. A "yes" or "maybe" then opens the form for a question, or for unknown counts. */
  saveAnswer: (answer: RsvpAnswer) => void
}

export function useOwnRsvp(eventId: string): OwnRsvp {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  const rsvp = useAppSelector((state) => selectOwnRsvp(state, eventId))
  const question = useAppSelector((state) => selectCalendarEvent(state, eventId)?.question ?? '')

  async function editRsvp(initialValues: RsvpValues): Promise<void> {
    const values = await showSheet<RsvpValues>((close) => (
      <ModalRsvp
        initialValues={initialValues}
        message={t('responses.rsvp.hint')}
        onClose={close}
        question={question}
        title={t('responses.rsvp.title')}
      />
    ))
    if (values) {
      dispatch(saveRsvp(eventId, values))
    }
  }

  function saveAnswer(answer: RsvpAnswer): void {
    const previousState = store.getState()
    const questionAnswer = rsvp?.questionAnswer ?? ''
    const values = { ...selectOwnParty(previousState, eventId), answer, questionAnswer }
    dispatch(saveRsvp(eventId, values))
    const isQuestionOpen = question !== '' && questionAnswer === ''
    if (answer !== 'no' && (isQuestionOpen || !selectHasKnownParty(previousState, eventId))) {
      editRsvp(values)
    }
  }

  return { rsvp, editRsvp, saveAnswer }
}
