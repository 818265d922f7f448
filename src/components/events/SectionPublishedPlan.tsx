import { useTranslation } from 'react-i18next'

import { selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import CardPublishedMeeting from '../family/CardPublishedMeeting'
import Section from '../kit/Section'

type Props = { eventId: string }

export default function SectionPublishedPlan(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const plans = useAppSelector((state) => selectPlansByEventId(state).get(props.eventId))
  return plans ? (
    <Section title={t('calendar.plan.title', { count: plans.length })}>
      {plans.map((plan) => (
        <CardPublishedMeeting key={plan.id} meeting={plan} />
      ))}
    </Section>
  ) : null
}
