import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { PublishedMeeting } from '../../generated/api'
import Card from '../kit/Card'
import Section from '../kit/Section'
import PlanTimeline from '../meetings/PlanTimeline'

type Props = { plan: PublishedMeeting; showsTitle?: boolean }

export default function SectionPlanTimeline(props: Props): React.ReactElement {
  const { blocks, startTime, title } = props.plan
  const { t } = useTranslation()
  return (
    <Section title={joinDetails(t('family.thePlan'), props.showsTitle && title)}>
      <Card>
        <PlanTimeline blocks={blocks} startTime={startTime} />
      </Card>
    </Section>
  )
}
