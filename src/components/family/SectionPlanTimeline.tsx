import { useTranslation } from 'react-i18next'

import type { PublishedMeeting } from '../../generated/api'
import Card from '../kit/Card'
import Section from '../kit/Section'
import PlanTimeline from '../meetings/PlanTimeline'

type Props = { plan: PublishedMeeting }

export default function SectionPlanTimeline(props: Props): React.ReactElement {
  const { blocks, startTime } = props.plan
  const { t } = useTranslation()
  return (
    <Section title={t('family.thePlan')}>
      <Card>
        <PlanTimeline blocks={blocks} startTime={startTime} />
      </Card>
    </Section>
  )
}
