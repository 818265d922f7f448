import { useState } from 'react'
import { shallowEqual } from 'react-redux'

import { type AgendaGroups, groupAgenda, listAgendaEntries } from '../../domain/family/familyAgenda'
import type { PublishedMeeting } from '../../generated/api'
import { selectHouseholdEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeed, selectOwnRsvps, selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useLocalNow } from '../hooks/useLocalNow'

// Later entries fill Home up to this number of events, not counting changed ones.
const TARGET_ENTRY_COUNT = 5

type FamilyAgenda = AgendaGroups & {
  /** The next published plan, if its event is a later one. */
  laterPlan: PublishedMeeting | undefined
}

/** What lies ahead for the member's household, read from the feed whatever the member's role. */
export function useFamilyAgenda(): FamilyAgenda {
  const now = useLocalNow()
  const agenda = listAgendaEntries(useAppSelector(selectHouseholdEntries), now)
  const plansByEventId = useAppSelector(selectPlansByEventId)
  const { events = [], notices = [] } = useAppSelector(selectFeed) ?? {}
  const rsvps = useAppSelector(selectOwnRsvps)
  const timeZone = useAppSelector(selectTimeZone)
  const isForeground = useAppSelector((state) => state.status.isForeground)
  const [previousAskedIds, setPreviousAskedIds] = useState<string[]>([])
  // An answered card keeps its position until the app moves to the background.
  const askedIds = isForeground ? previousAskedIds : []
  const groups = groupAgenda(agenda, {
    askedIds,
    events,
    notices,
    rsvps,
    timeZone,
    today: now.date,
  })
  const nextAskedIds = groups.asked.map(({ id }) => id)
  if (!shallowEqual(nextAskedIds, previousAskedIds)) {
    setPreviousAskedIds(nextAskedIds)
  }
  const [nextPlan] = agenda
    .filter(({ isCanceled }) => !isCanceled)
    .flatMap(({ id }) => plansByEventId.get(id) ?? [])
  const shownCount = agenda.length - groups.later.length - groups.changed.length
  return {
    ...groups,
    // A plan's card replaces its event's row, unless the plan is only a part of the event.
    later: groups.later
      .filter(({ id, title }) => id !== nextPlan?.eventId || title !== nextPlan.title)
      .slice(0, Math.max(TARGET_ENTRY_COUNT - shownCount, 0)),
    laterPlan: groups.later.some(({ id }) => id === nextPlan?.eventId) ? nextPlan : undefined,
  }
}
