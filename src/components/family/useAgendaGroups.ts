import { useState } from 'react'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { selectFeed, selectOwnRsvps } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'

type AgendaGroups = Record<'answered' | 'asked' | 'changed', CalendarEntry[]>

/** An entry stays in `asked` after its answer, so that its card keeps its position. */
export function useAgendaGroups(entries: readonly CalendarEntry[]): AgendaGroups {
  const rsvps = useAppSelector(selectOwnRsvps)
  const notices = useAppSelector(selectFeed)?.notices ?? []
  const [askedIds, setAskedIds] = useState<string[]>([])
  const groups: AgendaGroups = { answered: [], asked: [], changed: [] }

  function getGroupName({ id, isCanceled }: CalendarEntry): keyof AgendaGroups {
    if (isCanceled) {
      return 'changed'
    }
    if (askedIds.includes(id) || !rsvps.some(({ eventId }) => eventId === id)) {
      return 'asked'
    }
    return notices.some(({ eventId }) => eventId === id) ? 'changed' : 'answered'
  }

  for (const entry of entries) {
    groups[getGroupName(entry)].push(entry)
  }
  if (groups.asked.some(({ id }) => !askedIds.includes(id))) {
    setAskedIds(groups.asked.map(({ id }) => id))
  }
  return groups
}
