import CalendarIcon from 'lucide-react-native/icons/calendar'
import History from 'lucide-react-native/icons/history'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { sumBy } from '../../domain/collections'
import { CANCEL_DAYS, type CancelDay } from '../../domain/notices/cancelDay'
import { addDays, type LocalDate } from '../../domain/time/localTime'
import { i18n } from '../../global/translations/i18n'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import ButtonCancelDay from '../notices/ButtonCancelDay'
import { useCancelDay } from '../notices/useCancelDay'
import { buildMonthSections } from './buildMonthSections'
import ListEntries, { type EntrySection } from './ListEntries'

type Props = {
  emptyState: React.ReactElement
  entries: readonly CalendarEntry[]
  header: React.ReactElement
}

/** The list view: entries from today onward, or past entries with the latest first. */
export default function ListSchedule(props: Props): React.ReactElement {
  const { emptyState, entries, header } = props
  const { t } = useTranslation()
  const today = useToday()
  const cancelDay = useCancelDay()
  const [isPastRequested, setIsPastRequested] = useState(false)
  const pastEntries = entries.filter(({ lastDate }) => lastDate < today).reverse()
  const upcomingEntries = entries.filter(({ lastDate }) => lastDate >= today)
  const isPastShown = isPastRequested && pastEntries.length > 0
  const daySections = isPastShown ? [] : buildDaySections(upcomingEntries, today, cancelDay)
  const laterEntries = upcomingEntries.slice(sumBy(daySections, ({ data }) => data.length))
  const monthSections = buildMonthSections(isPastShown ? pastEntries : laterEntries, today)
  const action = pastEntries.length > 0 && (
    <ButtonLink
      icon={isPastShown ? CalendarIcon : History}
      label={t(isPastShown ? 'calendar.list.backToToday' : 'calendar.list.pastEvents')}
      onPress={() => setIsPastRequested(!isPastShown)}
    />
  )
  return (
    <ListEntries
      emptyState={emptyState}
      header={
        <>
          {header}
          {monthSections.length === 0 && action}
        </>
      }
      sections={[
        ...daySections,
        ...monthSections.map((section, index) => (index === 0 ? { ...section, action } : section)),
      ]}
    />
  )
}

/** Returns a section for each day up to `cancelDay`, whose section offers to cancel it. */
function buildDaySections(
  entries: readonly CalendarEntry[],
  today: LocalDate,
  cancelDay: CancelDay | undefined,
): EntrySection[] {
  const tomorrow = addDays(today, 1)
  const entriesByDay = {
    today: entries.filter(({ startDate }) => startDate <= today),
    tomorrow: entries.filter(({ startDate }) => startDate === tomorrow),
  }
  return CANCEL_DAYS.slice(0, cancelDay ? CANCEL_DAYS.indexOf(cancelDay) + 1 : 0)
    .filter((day) => entriesByDay[day].length > 0)
    .map((day) => ({
      action: day === cancelDay && <ButtonCancelDay />,
      data: entriesByDay[day],
      key: day,
      title: i18n.t(`common.${day}`),
    }))
}
