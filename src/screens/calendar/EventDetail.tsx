import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { useShareEvent } from '../../components/calendar/useShareEvent'
import HeroEvent from '../../components/events/HeroEvent'
import SectionsFamilyEvent from '../../components/events/SectionsFamilyEvent'
import SectionsLeaderEvent from '../../components/events/SectionsLeaderEvent'
import ButtonIcon from '../../components/kit/ButtonIcon'
import PullToRefresh from '../../components/kit/PullToRefresh'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import SectionEventNotice from '../../components/notices/SectionEventNotice'
import CardHeadcount from '../../components/responses/CardHeadcount'
import CardRsvp from '../../components/responses/CardRsvp'
import { useIsEventOpen } from '../../components/responses/useIsEventOpen'
import BannerPlanShift from '../../components/yearPlan/BannerPlanShift'
import { selectCalendarEvent, selectEvent } from '../../redux/calendar/calendarSelectors'
import { selectFeedEvent, selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'

/** With `isFamilyView`, a leader sees the event as the feed gives it to parents. */
type Props = StaticScreenProps<{ eventId: string; isFamilyView?: boolean }>

export default function EventDetail(props: Props): React.ReactElement {
  const { eventId, isFamilyView } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { shareEventFile, shareEventText } = useShareEvent()
  const event = useAppSelector((state) =>
    isFamilyView ? selectFeedEvent(state, eventId) : selectCalendarEvent(state, eventId),
  )
  // A parent's phone has no planning records.
  const leaderEvent = useAppSelector((state) =>
    isFamilyView ? undefined : selectEvent(state, eventId),
  )
  const headcount = useAppSelector((state) => leaderEvent && selectEventHeadcount(state, eventId))
  const hasSheets = useAppSelector((state) => selectFeedSheetsByEventId(state).has(eventId))
  const isOpen = useIsEventOpen(eventId)
  if (!event) {
    return (
      <ScreenMissing message={t('calendar.missing.message')} title={t('calendar.missing.title')} />
    )
  }
  const actions = (
    <>
      <ButtonIcon
        icon={CalendarPlus}
        label={t('events.share.fileTitle')}
        onPress={() => shareEventFile(event)}
      />
      <ButtonIcon
        icon={Share}
        label={t('calendar.share.title')}
        onPress={() => shareEventText(event)}
      />
      {leaderEvent && (
        <ButtonIcon
          icon={Pencil}
          label={t('calendar.editor.editTitle')}
          onPress={() => navigation.navigate('EventEditor', { eventId })}
        />
      )}
    </>
  )
  const card = leaderEvent
    ? headcount && <CardHeadcount eventId={eventId} headcount={headcount} isOpen={isOpen} />
    : isOpen && <CardRsvp event={event} isRaised />
  return (
    <ScreenLayout actions={actions} hasHero>
      <ScreenScroll refreshControl={<PullToRefresh />}>
        <HeroEvent
          card={card}
          event={event}
          offlineMessage={isOpen && hasSheets ? t('responses.claim.offline') : undefined}
        />
        <SectionEventNotice event={event} isLeaderView={leaderEvent !== undefined} />
        {leaderEvent && <BannerPlanShift event={leaderEvent.record} />}
        {leaderEvent ? (
          <SectionsLeaderEvent event={leaderEvent} isOpen={isOpen} />
        ) : (
          <SectionsFamilyEvent event={event} isOpen={isOpen} />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
