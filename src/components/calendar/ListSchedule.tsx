import CalendarIcon from 'lucide-react-native/icons/calendar'
import History from 'lucide-react-native/icons/history'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import { buildMonthSections } from './buildMonthSections'
import ListEntries from './ListEntries'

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
  const [isPastRequested, setIsPastRequested] = useState(false)
  const pastEntries = entries.filter(({ lastDate }) => lastDate < today).reverse()
  const upcomingEntries = entries.filter(({ lastDate }) => lastDate >= today)
  const isPastShown = isPastRequested && pastEntries.length > 0
  const sections = buildMonthSections(isPastShown ? pastEntries : upcomingEntries, today)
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
          {sections.length === 0 && action}
        </>
      }
      sections={sections.map((section, index) => (index === 0 ? { ...section, action } : section))}
    />
  )
}
