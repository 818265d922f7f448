import { useTranslation } from 'react-i18next'

import { selectPublishedEventMeeting } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import CardPublishedMeeting from '../family/CardPublishedMeeting'
import Section from '../kit/Section'

type Props = { eventId: string }

export default function SectionPublishedPlan(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const meeting = useAppSelector((state) => selectPublishedEventMeeting(state, props.eventId))
  return meeting ? (
    <Section title={t('calendar.plan.title')}>
      <CardPublishedMeeting meeting={meeting} />
    </Section>
  ) : null
}
