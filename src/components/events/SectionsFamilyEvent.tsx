import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import SectionEventText from '../calendar/SectionEventText'
import ButtonMessageLeader from '../chat/ButtonMessageLeader'
import SectionHandIn from '../checklists/SectionHandIn'
import SectionPackingList from '../packing/SectionPackingList'
import SectionsFamilySheets from '../signups/SectionsFamilySheets'
import SectionPublishedPlan from './SectionPublishedPlan'

type Props = { event: CalendarEvent; isOpen: boolean }

/** The content of a family's event page. A section with nothing in it renders nothing. */
export default function SectionsFamilyEvent(props: Props): React.ReactElement {
  const { event, isOpen } = props
  const { t } = useTranslation()
  return (
    <>
      <SectionHandIn eventId={event.id} />
      {isOpen && <SectionPackingList event={event} />}
      {!event.canceledAt && <SectionsFamilySheets eventId={event.id} />}
      <SectionEventText text={event.familyDetails} title={t('calendar.detail.details')} />
      {!event.canceledAt && <SectionPublishedPlan event={event} />}
      <ButtonMessageLeader />
    </>
  )
}
