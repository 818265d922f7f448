import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import { groupBy, sumBy } from '../../domain/collections'
import { canNotifyHousehold } from '../../domain/members/households'
import { createSortedView } from '../../domain/records/createSortedView'
import { findRecords, getRecord } from '../../domain/records/tables'
import { getDefaultParty } from '../../domain/responses/defaultParty'
import {
  calculateHeadcount,
  filterReplies,
  type Headcount,
  type HouseholdReply,
  listReplies,
} from '../../domain/responses/headcount'
import { type Party, upsertRsvp } from '../../domain/responses/rsvp'
import { compareSheets, type ResolvedSheet, resolveSheets } from '../../domain/responses/sheets'
import type {
  NamedClaim,
  PackResponses,
  RespondingHousehold,
  SignupSheet,
} from '../../generated/api'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectActivePackId, selectTimeZone } from '../packs/packSelectors'
import { selectRecord, selectRecords, selectTables } from '../planning/planningSelectors'
import type { RootState } from '../types'
import type { QueuedRsvp } from './responsesSlice'

// These selectors read what only leaders receive. A member's own answers are in feedSelectors.ts.

export type SheetWithClaims = ResolvedSheet<SignupSheet> & { claims: NamedClaim[] }
type ResponseCounts = { claimCount: number; rsvpCount: number }

const NO_SHEETS: SheetWithClaims[] = []

/** Undefined for a parent, without a pack, and before the first response. */
export function selectPackResponses(state: RootState): PackResponses | undefined {
  const packId = selectActivePackId(state)
  return packId === null ? undefined : state.responses.cachedByPackId[packId]?.responses
}

/** An answer for a household that has since been merged counts for the merged household. */
export const selectQueuedRsvps = createSelector(
  [(state: RootState) => state.responses.queuedRsvps, selectActivePackId, selectPackResponses],
  (queuedRsvps, activePackId, responses) =>
    queuedRsvps
      .filter(({ packId }) => packId === activePackId)
      .map((queued) => followHouseholdMerge(queued, responses)),
)

function followHouseholdMerge(queued: QueuedRsvp, responses?: PackResponses): QueuedRsvp {
  const { householdId } = queued
  const successorId =
    householdId &&
    responses?.households.find(({ mergedIds }) => mergedIds.includes(householdId))?.id
  if (!successorId) {
    return queued
  }
  return {
    ...queued,
    householdId: successorId === responses?.ownHouseholdId ? undefined : successorId,
  }
}

/** `householdId` defaults to the user's own household. */
export function selectQueuedRsvp(
  state: RootState,
  eventId: string,
  householdId?: string,
): QueuedRsvp | undefined {
  const queuedHouseholdId = selectOtherHouseholdId(state, householdId)
  return selectQueuedRsvps(state).find(
    (queued) => queued.eventId === eventId && queued.householdId === queuedHouseholdId,
  )
}

/** Returns `householdId`, or undefined if it is the user's own, as QueuedRsvp expects. */
export function selectOtherHouseholdId(state: RootState, householdId?: string): string | undefined {
  return householdId === selectPackResponses(state)?.ownHouseholdId ? undefined : householdId
}

export function selectHouseholdParty(
  state: RootState,
  eventId: string,
  { dens, id }: RespondingHousehold,
): Party {
  const rsvps = selectPackResponses(state)?.rsvps.filter(({ householdId }) => householdId === id)
  return getDefaultParty(eventId, {
    dens,
    directory: selectDenDirectory(state),
    events: selectRecords(state, 'event'),
    rsvps: rsvps ?? [],
    timeZone: selectTimeZone(state),
  })
}

const selectStoredRsvpsByEventId = createSelector([selectPackResponses], (responses) =>
  groupBy(responses?.rsvps ?? [], ({ eventId }) => eventId),
)

const selectRsvpsByEventId = createSelector(
  [selectPackResponses, selectStoredRsvpsByEventId, selectQueuedRsvps],
  (responses, storedRsvpsByEventId, queuedRsvps) => {
    const rsvpsByEventId = new Map(storedRsvpsByEventId)
    if (responses) {
      for (const { eventId, householdId = responses.ownHouseholdId, values } of queuedRsvps) {
        const rsvp = { ...values, eventId, householdId }
        rsvpsByEventId.set(eventId, upsertRsvp(rsvpsByEventId.get(eventId) ?? [], rsvp))
      }
    }
    return rsvpsByEventId
  },
)

/** The households that each event is for. An event that the server has not received has none. */
const selectAudiencesByEventId = createSelector([selectPackResponses], (responses) => {
  const entries = (responses?.audiences ?? []).flatMap(({ eventIds, householdIds }) => {
    const audience = new Set(householdIds)
    return eventIds.map((eventId) => [eventId, audience] as const)
  })
  return new Map(entries)
})

export function selectIsAudienceKnown(state: RootState, eventId: string): boolean {
  return selectAudiencesByEventId(state).has(eventId)
}

/** Undefined if the event's RSVPs are not on this phone. Queued answers are included. */
export const selectEventReplies = createSelector(
  [
    selectPackResponses,
    selectRsvpsByEventId,
    selectAudiencesByEventId,
    (state: RootState, eventId: string) => selectRecord(state, 'event', eventId),
  ],
  (responses, rsvpsByEventId, audiences, event): HouseholdReply[] | undefined =>
    responses && event && event.end >= responses.historyStart
      ? listReplies(
          responses.households,
          rsvpsByEventId.get(event.id) ?? [],
          audiences.get(event.id) ?? new Set(),
        )
      : undefined,
)

/** Takes `(state, eventId)`. Undefined if the event's RSVPs are not on this phone. */
export const selectEventHeadcount = createSelector(
  [selectEventReplies],
  (replies): Headcount | undefined => replies && calculateHeadcount(replies),
)

/** Counts the households without an answer that have an adult other than the user. */
export function selectRemindableCount(state: RootState, eventId: string): number {
  const ownHouseholdId = selectPackResponses(state)?.ownHouseholdId
  return filterReplies(selectEventReplies(state, eventId) ?? [], 'noReply').filter(
    ({ household }) => canNotifyHousehold(household, ownHouseholdId),
  ).length
}

const getSheetView = lruMemoize((timeZone: string) =>
  createSortedView<ResolvedSheet<SignupSheet>>(
    (readRecords, tables) =>
      resolveSheets(readRecords('signupSheet'), (id) => getRecord(tables, 'event', id), timeZone),
    compareSheets,
    (readRecords, tables) =>
      readRecords('event')
        .flatMap(({ id }) => findRecords(tables, 'signupSheet', 'eventId', id))
        .map(({ id }) => id),
  ),
)

function selectSheets(state: RootState): ResolvedSheet<SignupSheet>[] {
  const listSheets = getSheetView(selectTimeZone(state))
  return listSheets(selectTables(state))
}

export const selectSheetsByEventId = createSelector(
  [selectSheets, selectPackResponses],
  (sheets, responses) => {
    const claimsBySheetId = groupBy(responses?.claims ?? [], ({ sheetId }) => sheetId)
    const sheetsWithClaims = sheets.map((sheet): SheetWithClaims => ({
      ...sheet,
      claims: claimsBySheetId.get(sheet.id) ?? [],
    }))
    return groupBy(sheetsWithClaims, ({ eventId }) => eventId)
  },
)

/** The event's sheets, each with who signed up. */
export function selectEventSheets(state: RootState, eventId: string): SheetWithClaims[] {
  return selectSheetsByEventId(state).get(eventId) ?? NO_SHEETS
}

/** Returns a new object on each call, so use it with useShallowSelector. */
export function selectResponseCounts(
  state: RootState,
  eventIds: readonly string[],
): ResponseCounts {
  const sheets = eventIds.flatMap((eventId) => selectEventSheets(state, eventId))
  return {
    claimCount: sumBy(sheets, ({ claims }) => claims.length),
    rsvpCount: sumBy(eventIds, (eventId) => selectRsvpsByEventId(state).get(eventId)?.length ?? 0),
  }
}

/** The events with an RSVP or a claim, which an import cancels instead of deleting. */
export const selectEventIdsWithResponses = createSelector(
  [selectRsvpsByEventId, selectSheetsByEventId],
  (rsvpsByEventId, sheetsByEventId): ReadonlySet<string> => {
    const sheets = [...sheetsByEventId.values()].flat()
    const claimedSheets = sheets.filter(({ claims }) => claims.length > 0)
    return new Set([...rsvpsByEventId.keys(), ...claimedSheets.map(({ eventId }) => eventId)])
  },
)
