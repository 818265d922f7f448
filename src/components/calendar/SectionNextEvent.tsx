import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useTranslation } from 'react-i18next'

import { isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectNextMeeting } from '../../redux/meetings/meetingSelectors'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { getDateCaption } from './getDateCaption'
import RowEntry from './RowEntry'
import { useLocalNow } from './useLocalNow'

/** Skips the event of the next meeting, which Home shows directly above. */
export default function SectionNextEvent(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const entries = useAppSelector(selectCalendarEntries)
  const meetingEventId = useAppSelector((state) => selectNextMeeting(state, now.date)?.eventId)
  const nextEntry = entries.find(
    (entry) => isUpcomingEvent(entry, now) && entry.id !== meetingEventId,
  )
  const count = useAppSelector(
    (state) => nextEntry && selectEventHeadcount(state, nextEntry.id)?.total,
  )

  function openCalendar(): void {
    navigation.navigate('Tabs', { screen: 'Calendar' })
  }

  return (
    <Section
      action={<ButtonLink label={t('common.tabs.calendar')} onPress={openCalendar} />}
      title={t('calendar.next.title')}>
      <CardRows>
        {nextEntry ? (
          <RowEntry
            dateCaption={getDateCaption(nextEntry.startDate, now.date)}
            entry={nextEntry}
            summary={count ? t('responses.headcount.peopleComing', { count }) : undefined}
          />
        ) : (
          <RowItem
            detail={t('calendar.next.emptyDetail')}
            leading={<TileIcon icon={CalendarDays} size={46} tone="teal" />}
            onPress={openCalendar}
            title={t(meetingEventId ? 'calendar.next.noOtherEvents' : 'calendar.next.noEvents')}
          />
        )}
      </CardRows>
    </Section>
  )
}
