import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import SectionEventActions from '../calendar/SectionEventActions'
import SectionEventText from '../calendar/SectionEventText'
import CardRsvp from '../responses/CardRsvp'
import SectionsLeaderSheets from '../signups/SectionsLeaderSheets'
import CardEventPlanning from './CardEventPlanning'
import SectionEventMeeting from './SectionEventMeeting'

type Props = { event: ResolvedEvent; isOpen: boolean }

/** The content of a leader's event page. */
export default function SectionsLeaderEvent(props: Props): React.ReactElement {
  const { event, isOpen } = props
  const { t } = useTranslation()
  return (
    <>
      {isOpen && <CardRsvp event={event} />}
      <CardEventPlanning event={event} />
      <SectionEventMeeting event={event} />
      <SectionsLeaderSheets eventId={event.id} />
      <SectionEventText text={event.familyDetails} title={t('calendar.familyDetails')} />
      <SectionEventText text={event.notes} title={t('calendar.detail.leaderNotes')} />
      <SectionEventActions event={event} />
    </>
  )
}
