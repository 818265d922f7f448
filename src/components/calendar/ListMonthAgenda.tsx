import { useTranslation } from 'react-i18next'

import { type CalendarEntry, isOnDate } from '../../domain/calendar/calendarEntries'
import { formatDate } from '../../domain/time/formatting'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import { buildMonthSections } from './buildMonthSections'
import CardMonth from './CardMonth'
import ListEntries, { type EntrySection } from './ListEntries'

const MAX_LATER_ENTRIES = 8

type Props = {
  emptyState: React.ReactElement
  entries: readonly CalendarEntry[]
  header: React.ReactElement
  onSelectDate: (date: LocalDate) => void
  selectedDate: LocalDate
}

/** The month view: the grid, the selected day's entries, and the next few after it. */
export default function ListMonthAgenda(props: Props): React.ReactElement {
  const { emptyState, entries, header, onSelectDate, selectedDate } = props
  const { t } = useTranslation()
  const today = useToday()
  const dayEntries = entries.filter((entry) => isOnDate(entry, selectedDate))
  const laterEntries = entries
    .filter(({ startDate }) => startDate > selectedDate)
    .slice(0, MAX_LATER_ENTRIES)
  const sameMonthEntries = laterEntries.filter(
    ({ startDate }) => getMonthStart(startDate) === getMonthStart(selectedDate),
  )

  const todaySections: EntrySection[] = [
    {
      key: 'day',
      title: t('calendar.month.todayAndNext'),
      data: [...dayEntries, ...sameMonthEntries],
    },
  ]
  const otherDaySections: EntrySection[] = [
    {
      key: 'day',
      title: formatDate(selectedDate, 'long'),
      action: <ButtonLink label={t('common.today')} onPress={() => onSelectDate(today)} />,
      data: dayEntries,
      emptyText: t('calendar.month.emptyDay'),
    },
    {
      key: 'later',
      title: t('calendar.month.later', { month: formatDate(selectedDate, 'month') }),
      data: sameMonthEntries,
    },
  ]
  const sections = [
    ...(selectedDate === today ? todaySections : otherDaySections),
    ...buildMonthSections(laterEntries.slice(sameMonthEntries.length), today),
  ]

  return (
    <ListEntries
      emptyState={emptyState}
      header={
        <>
          {header}
          <CardMonth entries={entries} onSelectDate={onSelectDate} selectedDate={selectedDate} />
        </>
      }
      sections={sections.filter(({ data, emptyText }) => data.length > 0 || emptyText)}
    />
  )
}
