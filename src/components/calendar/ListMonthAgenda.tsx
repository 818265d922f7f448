import { useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'

import { type CalendarEntry, isOnDate } from '../../domain/calendar/calendarEntries'
import { formatDate, formatStandaloneDate } from '../../domain/time/formatting'
import { addMonths, getMonthStart, type LocalDate } from '../../domain/time/localTime'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import ButtonCancelDay from '../notices/ButtonCancelDay'
import { buildMonthSections } from './buildMonthSections'
import CardMonth from './CardMonth'
import ListEntries, { type EntrySection } from './ListEntries'

type Props = {
  emptyState: React.ReactElement
  entries: readonly CalendarEntry[]
  header: React.ReactElement
  onSelectDate: (date: LocalDate) => void
  selectedDate: LocalDate
}

/** The month view: the grid, the month from the selected day on, and the next month with entries. */
export default function ListMonthAgenda(props: Props): React.ReactElement {
  const { emptyState, entries, header, onSelectDate, selectedDate } = props
  const { t } = useTranslation()
  const today = useToday()
  // The grid responds to a tap first, and the rows follow.
  const listedDate = useDeferredValue(selectedDate)
  const nextMonthStart = addMonths(getMonthStart(listedDate), 1)
  const dayEntries = entries.filter((entry) => isOnDate(entry, listedDate))
  const sameMonthEntries = entries.filter(
    ({ startDate }) => startDate > listedDate && startDate < nextMonthStart,
  )
  const laterMonthEntries = entries.filter(({ startDate }) => startDate >= nextMonthStart)

  const todaySections: EntrySection[] = [
    {
      key: 'day',
      title: t('calendar.month.todayAndNext'),
      action: <ButtonCancelDay />,
      data: [...dayEntries, ...sameMonthEntries],
    },
  ]
  const otherDaySections: EntrySection[] = [
    {
      key: 'day',
      title: formatStandaloneDate(listedDate, 'long'),
      action: <ButtonLink label={t('common.today')} onPress={() => onSelectDate(today)} />,
      data: dayEntries,
      emptyText: t('calendar.month.emptyDay'),
    },
    {
      key: 'later',
      title: t('calendar.month.later', { month: formatDate(listedDate, 'month') }),
      data: sameMonthEntries,
    },
  ]
  const sections = [
    ...(listedDate === today ? todaySections : otherDaySections),
    ...buildMonthSections(laterMonthEntries, today).slice(0, 1),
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
      initialRowCount={4}
      sections={sections.filter(({ data, emptyText }) => data.length > 0 || emptyText)}
    />
  )
}
