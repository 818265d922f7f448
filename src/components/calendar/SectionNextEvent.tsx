import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useTranslation } from 'react-i18next'

import { isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { addDays, convertToLocal, MINUTE_MS } from '../../domain/time/localTime'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectNextMeeting } from '../../redux/meetings/meetingSelectors'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockValue } from '../hooks/useClockValue'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import RowEntry from './RowEntry'

// Beyond this many days, the date tile names the month instead of the weekday.
const MAX_WEEKDAY_CAPTION_DAYS = 14

/** Skips the event of the next meeting, which Home shows directly above. */
export default function SectionNextEvent(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeZone = useAppSelector(selectTimeZone)
  const minuteStartMs = useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS), MINUTE_MS)
  const now = convertToLocal(minuteStartMs, timeZone)
  const entries = useAppSelector(selectCalendarEntries)
  const meetingEventId = useAppSelector((state) => selectNextMeeting(state, now.date)?.eventId)
  const nextEntry = entries.find(
    (entry) => isUpcomingEvent(entry, now) && entry.id !== meetingEventId,
  )
  const lastWeekdayCaptionDate = addDays(now.date, MAX_WEEKDAY_CAPTION_DAYS)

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
            dateCaption={nextEntry.startDate > lastWeekdayCaptionDate ? 'shortMonth' : 'weekday'}
            entry={nextEntry}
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
