import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import BannerCanceled from '../../components/calendar/BannerCanceled'
import HeroEvent from '../../components/calendar/HeroEvent'
import SectionEventActions from '../../components/calendar/SectionEventActions'
import SectionEventMeeting from '../../components/calendar/SectionEventMeeting'
import SectionEventText from '../../components/calendar/SectionEventText'
import SectionPublishedPlan from '../../components/calendar/SectionPublishedPlan'
import { useShareEvent } from '../../components/calendar/useShareEvent'
import ButtonIcon from '../../components/kit/ButtonIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { selectCalendarEvent } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'

type Props = StaticScreenProps<{ eventId: string }>

export default function EventDetail(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { shareEventFile } = useShareEvent()
  const event = useAppSelector((state) => selectCalendarEvent(state, eventId))
  // A parent's phone has no planning records.
  const leaderRecord = useAppSelector((state) => selectRecord(state, 'event', eventId))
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
      {leaderRecord && (
        <ButtonIcon
          icon={Pencil}
          label={t('calendar.editor.editTitle')}
          onPress={() => navigation.navigate('EventEditor', { eventId })}
        />
      )}
    </>
  )
  return (
    <ScreenLayout actions={actions} hasHero>
      <ScreenScroll>
        <HeroEvent event={event} />
        <BannerCanceled event={event} />
        <SectionEventText
          emptyText={t('calendar.detail.noDetails')}
          text={event.familyDetails}
          title={t(leaderRecord ? 'calendar.familyDetails' : 'calendar.detail.details')}
        />
        {leaderRecord ? (
          <>
            <SectionEventMeeting event={leaderRecord} />
            <SectionEventText text={leaderRecord.notes} title={t('calendar.detail.leaderNotes')} />
            <SectionEventActions event={leaderRecord} />
          </>
        ) : (
          <SectionPublishedPlan eventId={eventId} />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
