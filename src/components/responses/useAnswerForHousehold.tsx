import { useTranslation } from 'react-i18next'

import type { HouseholdReply } from '../../domain/responses/headcount'
import type { RsvpValues } from '../../domain/responses/rsvp'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { selectHouseholdParty } from '../../redux/responses/responseSelectors'
import { saveRsvp } from '../../redux/responses/rsvpThunks'
import { formatHousehold } from '../households/householdDisplay'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalRsvp from './ModalRsvp'

/** Returns a function that opens the form in which a leader answers for a household. */
export function useAnswerForHousehold(eventId: string): (reply: HouseholdReply) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  return async ({ household, rsvp }) => {
    const party = selectHouseholdParty(store.getState(), eventId, household)
    const question = selectRecord(store.getState(), 'event', eventId)?.question
    const messageKey = household.profile ? 'unregisteredMessage' : 'answerMessage'
    const values = await showSheet<RsvpValues>((close) => (
      <ModalRsvp
        initialValues={rsvp ?? { ...party, answer: 'yes', questionAnswer: '' }}
        message={t(`responses.replies.${messageKey}`, { names: formatHousehold(household) })}
        onClose={close}
        question={question}
        title={t('responses.replies.answerTitle')}
      />
    ))
    if (values) {
      dispatch(saveRsvp(eventId, values, household.id))
    }
  }
}
