import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import SectionEventActions from '../calendar/SectionEventActions'
import SectionEventText from '../calendar/SectionEventText'
import SectionEventCampout from '../campouts/SectionEventCampout'
import SectionEventChecklist from '../checklists/SectionEventChecklist'
import CardRsvp from '../responses/CardRsvp'
import SectionsLeaderSheets from '../signups/SectionsLeaderSheets'
import ButtonAddToEvent from './ButtonAddToEvent'
import SectionEventMeeting from './SectionEventMeeting'
import SectionEventOptions from './SectionEventOptions'

type Props = { event: ResolvedEvent; isOpen: boolean }

/** The content of a leader's event page. */
export default function SectionsLeaderEvent(props: Props): React.ReactElement {
  const { event, isOpen } = props
  const { t } = useTranslation()
  return (
    <>
      {isOpen && <CardRsvp event={event} />}
      <ButtonAddToEvent event={event} />
      <SectionEventChecklist eventId={event.id} />
      <SectionEventCampout eventId={event.id} />
      <SectionEventOptions event={event.record} />
      <SectionsLeaderSheets eventId={event.id} />
      <SectionEventMeeting event={event} />
      <SectionEventText text={event.familyDetails} title={t('calendar.familyDetails')} />
      <SectionEventText text={event.notes} title={t('calendar.detail.leaderNotes')} />
      <SectionEventActions event={event} />
    </>
  )
}
