import { useTranslation } from 'react-i18next'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import type { HouseholdReply } from '../../domain/responses/headcount'
import type { RsvpValues } from '../../domain/responses/rsvp'
import { joinDetails } from '../../domain/text'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectHouseholdParty, selectQueuedRsvp } from '../../redux/responses/responseSelectors'
import { saveRsvp } from '../../redux/responses/rsvpThunks'
import { useFormatDens } from '../dens/useFormatDens'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalRsvp from './ModalRsvp'
import { formatHousehold, formatParty } from './rsvpDisplay'
import TagUnsentRsvp from './TagUnsentRsvp'

type Props = { eventId: string; reply: HouseholdReply }

/** A household's answer. Pressing it lets a leader answer for that household. */
export default function RowReply(props: Props): React.ReactElement {
  const { eventId } = props
  const { household, rsvp } = props.reply
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  const queued = useAppSelector((state) => selectQueuedRsvp(state, eventId, household.id))

  async function editRsvp(): Promise<void> {
    const party = selectHouseholdParty(store.getState(), eventId, household)
    const values = await showSheet<RsvpValues>((close) => (
      <ModalRsvp
        initialValues={{
          ...party,
          answer: rsvp?.answer ?? 'yes',
          questionAnswer: rsvp?.questionAnswer ?? '',
        }}
        message={t('responses.replies.answerMessage', { names: formatHousehold(household) })}
        onClose={close}
        title={t('responses.replies.answerTitle')}
      />
    ))
    if (values) {
      dispatch(saveRsvp(eventId, values, household.id))
    }
  }

  return (
    <RowItem
      detail={joinDetails(
        rsvp && rsvp.answer !== 'no' && formatParty(rsvp),
        formatDens(listHouseholdDenIds(household.dens)),
      )}
      leading={<TileInitials name={formatHousehold(household)} />}
      onPress={editRsvp}
      title={formatHousehold(household)}
      trailing={queued && <TagUnsentRsvp eventId={eventId} householdId={household.id} />}
    />
  )
}
