import type { StaticScreenProps } from '@react-navigation/native'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import { useClockFormat } from '../../components/hooks/useClockFormat'
import AppText from '../../components/kit/AppText'
import Card from '../../components/kit/Card'
import Section from '../../components/kit/Section'
import HeroDetail from '../../components/layout/HeroDetail'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import PlanTimeline from '../../components/meetings/PlanTimeline'
import { calculateEndTime } from '../../domain/meetings/schedule'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { selectFeed } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<{ meetingId: string }>

export default function PublishedPlan(props: Props): React.ReactElement {
  const { meetingId } = props.route.params
  const { t } = useTranslation()
  const { formatTimeRange } = useClockFormat()
  const meeting = useAppSelector((state) =>
    selectFeed(state)?.meetings.find(({ id }) => id === meetingId),
  )
  if (!meeting) {
    return (
      <ScreenMissing
        message={t('family.missingPlan.message')}
        title={t('family.missingPlan.title')}
      />
    )
  }
  const { blocks, date, startTime, title } = meeting
  const timeRange = formatTimeRange(startTime, calculateEndTime(startTime, blocks))
  return (
    <ScreenLayout hasHero>
      <ScreenScroll>
        <ScreenHero>
          <AppText color="onHeader" role="heading" variant="display">
            {title}
          </AppText>
          <HeroDetail icon={Clock} text={joinDetails(formatDate(date), timeRange)} />
        </ScreenHero>
        <Section title={t('family.thePlan')}>
          <Card>
            <PlanTimeline blocks={blocks} startTime={startTime} />
          </Card>
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
