import { sortBy } from '../../domain/collections'
import { filterReplies } from '../../domain/responses/headcount'
import type { Checklist, ChecklistColumn, RespondingHousehold } from '../../generated/api'
import { selectRecordsBy } from '../planning/planningSelectors'
import { selectEventReplies, selectPackResponses } from '../responses/responseSelectors'
import type { RootState } from '../types'

// These read the leaders' records. What a family sees is in familyChecklistSelectors.ts.

export function selectEventChecklist(state: RootState, eventId: string): Checklist | undefined {
  return selectRecordsBy(state, 'checklist', 'eventId', eventId)[0]
}

/** In display order. Use it with useShallowSelector. */
export function selectColumns(
  state: RootState,
  checklistId: string | undefined,
): ChecklistColumn[] {
  return sortBy(
    checklistId ? selectRecordsBy(state, 'checklistColumn', 'checklistId', checklistId) : [],
    ({ order }) => order,
    ({ id }) => id,
  )
}

/** Use it with useShallowSelector. */
export function selectEventColumns(state: RootState, eventId: string): ChecklistColumn[] {
  return selectColumns(state, selectEventChecklist(state, eventId)?.id)
}

/** Those going to the checklist's event, or else the whole pack. Use it with useShallowSelector. */
export function selectExpectedHouseholds(
  state: RootState,
  { eventId }: Checklist,
): RespondingHousehold[] {
  if (eventId === null) {
    return selectPackResponses(state)?.households ?? []
  }
  return filterReplies(selectEventReplies(state, eventId) ?? [], 'yes').map(
    ({ household }) => household,
  )
}
