import { useTranslation } from 'react-i18next'

import { selectPlansByEntryId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import CardPublishedMeeting from '../family/CardPublishedMeeting'
import Section from '../kit/Section'

type Props = { eventId: string }

export default function SectionPublishedPlan(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const meeting = useAppSelector((state) => selectPlansByEntryId(state).get(props.eventId))
  return meeting ? (
    <Section title={t('calendar.plan.title')}>
      <CardPublishedMeeting meeting={meeting} />
    </Section>
  ) : null
}
