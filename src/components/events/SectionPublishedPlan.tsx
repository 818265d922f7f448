import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { convertToLocalTimes, isWithinOneDay } from '../../domain/calendar/eventTimes'
import { selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import CardPublishedMeeting from '../family/CardPublishedMeeting'
import SectionPlanTimeline from '../family/SectionPlanTimeline'
import Section from '../kit/Section'

type Props = { event: CalendarEvent }

/** Shows a one-day event's only plan in full, and otherwise links to each plan. */
export default function SectionPublishedPlan(props: Props): React.ReactElement | null {
  const { event } = props
  const { t } = useTranslation()
  const plans = useAppSelector((state) => selectPlansByEventId(state).get(event.id))
  const times = convertToLocalTimes(event, useAppSelector(selectTimeZone))
  if (!plans) {
    return null
  }
  const [firstPlan] = plans
  if (firstPlan && plans.length === 1 && isWithinOneDay(times)) {
    return <SectionPlanTimeline plan={firstPlan} showsTitle={firstPlan.title !== event.title} />
  }
  return (
    <Section title={t('calendar.plan.title', { count: plans.length })}>
      {plans.map((plan) => (
        <CardPublishedMeeting key={plan.id} meeting={plan} />
      ))}
    </Section>
  )
}
