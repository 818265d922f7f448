import { weakMapMemoize } from '@reduxjs/toolkit'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { isSheetOpen, type ResolvedSheet } from '../../domain/responses/sheets'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../hooks/useLocalNow'

const indexEntries = weakMapMemoize(
  (entries: readonly CalendarEntry[]) => new Map(entries.map((entry) => [entry.id, entry])),
)

export function useIsSheetOpen(
  sheet: ResolvedSheet,
  selectEntries = selectCalendarEntries,
): boolean {
  const now = useLocalNow()
  const event = useAppSelector((state) => indexEntries(selectEntries(state)).get(sheet.eventId))
  return event !== undefined && isSheetOpen(sheet, event, now)
}
