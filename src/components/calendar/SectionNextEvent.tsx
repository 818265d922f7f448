import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useTranslation } from 'react-i18next'

import { filterEntries, isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventHeadcount } from '../../redux/responses/responseSelectors'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { getDateCaption } from './getDateCaption'
import RowEntry from './RowEntry'
import { useLocalNow } from './useLocalNow'

type Props = {
  /** The events of other dens are skipped, unless this is empty. */
  denIds: readonly string[]
  /** The events of the meetings that Home shows above, which are skipped. */
  shownEventIds: readonly string[]
}

export default function SectionNextEvent(props: Props): React.ReactElement {
  const { denIds, shownEventIds } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useLocalNow()
  const entries = useAppSelector(selectCalendarEntries)
  const nextEntry = filterEntries(entries, { denIds, types: [] }).find(
    (entry) => isUpcomingEvent(entry, now) && !shownEventIds.includes(entry.id),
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
            title={t(
              shownEventIds.length > 0 ? 'calendar.next.noOtherEvents' : 'calendar.next.noEvents',
            )}
          />
        )}
      </CardRows>
    </Section>
  )
}
