import { calculateNewTimes } from '../../domain/calendar/eventEdits'
import type { LocalEventTimes } from '../../domain/calendar/eventTimes'
import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import { describeSeries } from '../../domain/calendar/series'
import type { Event } from '../../generated/api'
import { useAppStore } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectTables } from '../../redux/planning/planningSelectors'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalSeriesScope from './ModalSeriesScope'

/** Without `edit`, the action is a deletion. Resolves to undefined if the sheet is dismissed. */
type ChooseSeriesScope = (
  event: Event,
  edit?: { shownEvent: ResolvedEvent; times: LocalEventTimes },
) => Promise<Event[] | undefined>

/** Returns a function that asks which of a series' later events an action includes, if any. */
export function useChooseSeriesScope(): ChooseSeriesScope {
  const store = useAppStore()
  const showSheet = useShowSheet()
  return async (event, edit) => {
    const tables = selectTables(store.getState())
    const timeZone = selectTimeZone(store.getState())
    const { following } = describeSeries(tables, event, timeZone)
    if (following.length === 0) {
      return []
    }
    const followingEvents = following.map((entry) => entry.event)
    const newTimes = edit && calculateNewTimes(tables, { ...edit, followingEvents }, timeZone)
    return showSheet<Event[]>((close) => (
      <ModalSeriesScope
        action={newTimes ? { kind: 'edit', newTimes } : { kind: 'delete' }}
        event={event}
        following={following}
        onClose={close}
      />
    ))
  }
}
