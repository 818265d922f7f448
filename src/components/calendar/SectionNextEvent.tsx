import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useTranslation } from 'react-i18next'

import {
  type CalendarEntry,
  filterEntries,
  isUpcomingEvent,
} from '../../domain/calendar/calendarEntries'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import { useLocalNow } from '../hooks/useLocalNow'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { getDateCaption } from './getDateCaption'
import RowEntry from './RowEntry'

type Props = {
  /** The events of other dens are skipped, unless this is empty. */
  denIds: readonly string[]
  /** The meetings that Home shows above. Their events and their dens' later meetings are skipped. */
  shownMeetings: readonly ResolvedMeeting[]
}

export default function SectionNextEvent(props: Props): React.ReactElement | null {
  const { denIds, shownMeetings } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const entries = useAppSelector(selectCalendarEntries)
  const nextEntry = filterEntries(entries, { denIds, types: [] }).find(
    (entry) =>
      isUpcomingEvent(entry, now) && !shownMeetings.some((meeting) => isRedundant(entry, meeting)),
  )
  const count = useAppSelector(
    (state) => nextEntry && selectEventHeadcount(state, nextEntry.id)?.total,
  )
  if (!nextEntry && shownMeetings.length > 0) {
    return null
  }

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
            title={t('calendar.next.noEvents')}
          />
        )}
      </CardRows>
    </Section>
  )
}

function isRedundant(entry: CalendarEntry, { date, event }: ResolvedMeeting): boolean {
  const isLaterDenMeeting =
    entry.type === 'den_meeting' &&
    entry.startDate > date &&
    entry.denIds.some((denId) => event?.denIds.includes(denId))
  return entry.id === event?.id || isLaterDenMeeting
}
