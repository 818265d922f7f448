import type { StaticScreenProps } from '@react-navigation/native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'

import SectionEventText from '../../components/calendar/SectionEventText'
import ButtonMessageLeader from '../../components/chat/ButtonMessageLeader'
import SectionPlanTimeline from '../../components/family/SectionPlanTimeline'
import { useClockFormat } from '../../components/hooks/useClockFormat'
import HeroDetail from '../../components/layout/HeroDetail'
import HeroTitle from '../../components/layout/HeroTitle'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import BannerCanceled from '../../components/notices/BannerCanceled'
import FooterRsvp from '../../components/responses/FooterRsvp'
import { useIsEventOpen } from '../../components/responses/useIsEventOpen'
import { joinDetails } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { selectFeed, selectFeedEvent, selectPlanEnd } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<{ meetingId: string }>

export default function PublishedPlan(props: Props): React.ReactElement {
  const { meetingId } = props.route.params
  const { t } = useTranslation()
  const { formatTimeRange } = useClockFormat()
  const meeting = useAppSelector((state) =>
    selectFeed(state)?.meetings.find(({ id }) => id === meetingId),
  )
  const event = useAppSelector((state) => meeting && selectFeedEvent(state, meeting.eventId))
  const endTime = useAppSelector((state) => meeting && selectPlanEnd(state, meeting))
  const isOpen = useIsEventOpen(event?.id)
  if (!meeting || !event || !endTime) {
    return (
      <ScreenMissing
        message={t('family.missingPlan.message')}
        title={t('family.missingPlan.title')}
      />
    )
  }
  const { date, startTime, title } = meeting
  const timeRange = formatTimeRange(startTime, endTime)
  return (
    <ScreenLayout footer={isOpen && <FooterRsvp eventId={event.id} />} hasHero>
      <ScreenScroll>
        <ScreenHero>
          <HeroTitle title={title} />
          <HeroDetail icon={Clock} text={joinDetails(formatStandaloneDate(date), timeRange)} />
          {event.title !== title && (
            <HeroDetail icon={CalendarIcon} text={t('family.partOf', { title: event.title })} />
          )}
          {event.location !== '' && <HeroDetail icon={MapPin} text={event.location} />}
        </ScreenHero>
        <BannerCanceled event={event} />
        <SectionPlanTimeline plan={meeting} />
        <SectionEventText text={event.familyDetails} title={t('calendar.detail.details')} />
        <ButtonMessageLeader />
      </ScreenScroll>
    </ScreenLayout>
  )
}
