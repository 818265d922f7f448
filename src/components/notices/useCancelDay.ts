import { filterEntries } from '../../domain/calendar/calendarEntries'
import { type CancelDay, findCancelDay } from '../../domain/notices/cancelDay'
import {
  selectCalendarEntries,
  selectDefaultCalendarFilter,
} from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import { useLocalNow } from '../hooks/useLocalNow'

/** Returns the day whose events the user is offered to cancel. Undefined for a parent. */
export function useCancelDay(): CancelDay | undefined {
  const now = useLocalNow()
  const entries = useAppSelector(selectCalendarEntries)
  const filter = useAppSelector((state) => selectDefaultCalendarFilter(state, now.date))
  const isParent = useAppSelector(selectIsParent)
  return isParent ? undefined : findCancelDay(filterEntries(entries, filter), now)
}
