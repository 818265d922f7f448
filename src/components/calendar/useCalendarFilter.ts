import { useState } from 'react'

import type { CalendarFilter } from '../../domain/calendar/calendarEntries'
import { selectDefaultCalendarFilter } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'

/** Keeps one filter for each pack, and returns the active pack's. */
export function useCalendarFilter(): [CalendarFilter, (filter: CalendarFilter) => void] {
  const profileId = useAppSelector((state) => selectPackProfile(state).id)
  const defaultFilter = useAppSelector(selectDefaultCalendarFilter)
  const [filters, setFilters] = useState<Record<string, CalendarFilter>>({})
  return [
    filters[profileId] ?? defaultFilter,
    (filter) => setFilters({ ...filters, [profileId]: filter }),
  ]
}
