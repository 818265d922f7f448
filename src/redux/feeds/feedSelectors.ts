import { createSelector } from '@reduxjs/toolkit'

import { groupBy } from '../../domain/collections'
import { getShownPlanEnd } from '../../domain/family/planEnd'
import {
  findLastParty,
  getDefaultParty,
  type PartySource,
} from '../../domain/responses/defaultParty'
import { type Party, upsertRsvp } from '../../domain/responses/rsvp'
import {
  findOverlappingSheet,
  type ResolvedFamilySheet,
  resolveSheets,
} from '../../domain/responses/sheets'
import type { ClockTime } from '../../domain/time/localTime'
import type { FamilyEvent, FamilyRsvp, Feed, PublishedMeeting } from '../../generated/api'
import { selectDenDirectory } from '../dens/denSelectors'
import {
  selectActiveMembership,
  selectActivePackId,
  selectIsParent,
  selectTimeZone,
} from '../packs/packSelectors'
import { selectRecords } from '../planning/planningSelectors'
import { selectQueuedRsvps } from '../responses/responseSelectors'
import type { RootState } from '../types'

/** The active pack's feed, or undefined without a pack or before the first response. */
export function selectFeed(state: RootState): Feed | undefined {
  const packId = selectActivePackId(state)
  return packId === null ? undefined : state.feeds[packId]?.feed
}

export function selectFeedEvent(state: RootState, eventId: string): FamilyEvent | undefined {
  return selectFeed(state)?.events.find(({ id }) => id === eventId)
}

/** Each event's published plans, in order of their start. */
export const selectPlansByEventId = createSelector([selectFeed], (feed) =>
  groupBy(feed?.meetings ?? [], ({ eventId }) => eventId),
)

export function selectPlanEnd(state: RootState, plan: PublishedMeeting): ClockTime {
  const { events = [], meetings = [] } = selectFeed(state) ?? {}
  return getShownPlanEnd(plan, { events, meetings }, selectTimeZone(state))
}

const selectFeedEventsById = createSelector(
  [selectFeed],
  (feed) => new Map(feed?.events.map((event) => [event.id, event])),
)

const selectFeedSheets = createSelector(
  [selectFeed, selectFeedEventsById, selectTimeZone],
  (feed, eventsById, timeZone) =>
    resolveSheets(feed?.sheets ?? [], (id) => eventsById.get(id), timeZone),
)

export const selectFeedSheetsByEventId = createSelector([selectFeedSheets], (sheets) =>
  groupBy(sheets, ({ eventId }) => eventId),
)

/** A shift of the user's, at any event that is not canceled, that overlaps that of `sheet`. */
export function selectOverlappingSheet(
  state: RootState,
  sheet: ResolvedFamilySheet,
): ResolvedFamilySheet | undefined {
  const eventsById = selectFeedEventsById(state)
  const ownSheets = selectFeedSheets(state).filter(
    ({ eventId, hasOwnClaim }) => hasOwnClaim && !eventsById.get(eventId)?.canceledAt,
  )
  return findOverlappingSheet(sheet, ownSheets)
}

/** The answers of the user's household, oldest first, with its queued answers applied. */
export const selectOwnRsvps = createSelector([selectFeed, selectQueuedRsvps], (feed, queuedRsvps) =>
  queuedRsvps
    .filter(({ householdId }) => householdId === undefined)
    .map(({ eventId, values }): FamilyRsvp => ({ ...values, eventId }))
    .reduce(upsertRsvp, feed?.rsvps ?? []),
)

export function selectOwnRsvp(state: RootState, eventId: string): FamilyRsvp | undefined {
  return selectOwnRsvps(state).find((rsvp) => rsvp.eventId === eventId)
}

export function selectHasKnownParty(state: RootState, eventId: string): boolean {
  return findLastParty(eventId, selectPartySource(state)) !== undefined
}

export function selectOwnParty(state: RootState, eventId: string): Party {
  return getDefaultParty(eventId, selectPartySource(state))
}

function selectPartySource(state: RootState): PartySource {
  return {
    dens: selectActiveMembership(state)?.dens ?? null,
    directory: selectDenDirectory(state),
    events: selectIsParent(state)
      ? (selectFeed(state)?.events ?? [])
      : selectRecords(state, 'event'),
    rsvps: selectOwnRsvps(state),
    timeZone: selectTimeZone(state),
  }
}
