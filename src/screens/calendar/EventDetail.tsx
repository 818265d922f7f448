import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import BannerCanceled from '../../components/calendar/BannerCanceled'
import HeroEvent from '../../components/calendar/HeroEvent'
import SectionEventActions from '../../components/calendar/SectionEventActions'
import SectionEventMeeting from '../../components/calendar/SectionEventMeeting'
import SectionEventQuestions from '../../components/calendar/SectionEventQuestions'
import SectionEventText from '../../components/calendar/SectionEventText'
import SectionPublishedPlan from '../../components/calendar/SectionPublishedPlan'
import { useShareEvent } from '../../components/calendar/useShareEvent'
import SectionEventCampout from '../../components/campouts/SectionEventCampout'
import ButtonIcon from '../../components/kit/ButtonIcon'
import PullToRefresh from '../../components/kit/PullToRefresh'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardHeadcount from '../../components/responses/CardHeadcount'
import FooterRsvp from '../../components/responses/FooterRsvp'
import SectionFamilySheets from '../../components/responses/SectionFamilySheets'
import SectionLeaderSheets from '../../components/responses/SectionLeaderSheets'
import { useIsEventOpen } from '../../components/responses/useIsEventOpen'
import BannerPlanShift from '../../components/yearPlan/BannerPlanShift'
import { selectCalendarEvent, selectEvent } from '../../redux/calendar/calendarSelectors'
import { selectFeedEvent } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'

/** With `isFamilyView`, a leader sees the event as the feed gives it to parents. */
type Props = StaticScreenProps<{ eventId: string; isFamilyView?: boolean }>

export default function EventDetail(props: Props): React.ReactElement {
  const { eventId, isFamilyView } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { shareEventFile } = useShareEvent()
  const event = useAppSelector((state) =>
    isFamilyView ? selectFeedEvent(state, eventId) : selectCalendarEvent(state, eventId),
  )
  // A parent's phone has no planning records.
  const leaderEvent = useAppSelector((state) =>
    isFamilyView ? undefined : selectEvent(state, eventId),
  )
  const headcount = useAppSelector((state) => leaderEvent && selectEventHeadcount(state, eventId))
  const isOpen = useIsEventOpen(eventId)
  if (!event) {
    return (
      <ScreenMissing message={t('calendar.missing.message')} title={t('calendar.missing.title')} />
    )
  }
  const actions = (
    <>
      <ButtonIcon
        icon={Share}
        label={t('calendar.share.title')}
        onPress={() => shareEventFile(event)}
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
  return (
    <ScreenLayout actions={actions} footer={isOpen && <FooterRsvp eventId={eventId} />} hasHero>
      <ScreenScroll refreshControl={<PullToRefresh />}>
        <HeroEvent
          card={
            headcount && <CardHeadcount eventId={eventId} headcount={headcount} isOpen={isOpen} />
          }
          event={event}
        />
        <BannerCanceled event={event} />
        {leaderEvent && <BannerPlanShift event={leaderEvent.record} />}
        {leaderEvent && <SectionLeaderSheets eventId={eventId} isOpen={isOpen} />}
        <SectionEventText
          text={event.familyDetails}
          title={t(leaderEvent ? 'calendar.familyDetails' : 'calendar.detail.details')}
        />
        {leaderEvent ? (
          <>
            <SectionEventCampout eventId={eventId} />
            <SectionEventMeeting event={leaderEvent} />
            <SectionEventText text={leaderEvent.notes} title={t('calendar.detail.leaderNotes')} />
            <SectionEventActions event={leaderEvent} />
          </>
        ) : (
          <>
            <SectionFamilySheets eventId={eventId} isOpen={isOpen} />
            <SectionPublishedPlan eventId={eventId} />
            <SectionEventQuestions />
          </>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
