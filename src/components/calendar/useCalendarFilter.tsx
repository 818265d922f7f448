import { useState } from 'react'

import type { CalendarFilter } from '../../domain/calendar/calendarEntries'
import { selectDefaultCalendarFilter } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { useToday } from '../hooks/useToday'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalCalendarFilter from './ModalCalendarFilter'

type FilterControl = { chooseFilter: () => void; clearFilter: () => void; filter: CalendarFilter }

/** Keeps one filter for each pack, and returns the active pack's. */
export function useCalendarFilter(): FilterControl {
  const showSheet = useShowSheet()
  const profileId = useAppSelector((state) => selectPackProfile(state).id)
  const today = useToday()
  const defaultFilter = useAppSelector((state) => selectDefaultCalendarFilter(state, today))
  const [filters, setFilters] = useState<Record<string, CalendarFilter>>({})
  const filter = filters[profileId] ?? defaultFilter

  function saveFilter(newFilter: CalendarFilter): void {
    setFilters({ ...filters, [profileId]: newFilter })
  }

  async function chooseFilter(): Promise<void> {
    const newFilter = await showSheet<CalendarFilter>((close) => (
      <ModalCalendarFilter initialFilter={filter} onClose={close} />
    ))
    if (newFilter) {
      saveFilter(newFilter)
    }
  }

  return { chooseFilter, clearFilter: () => saveFilter({ denIds: [], types: [] }), filter }
}
