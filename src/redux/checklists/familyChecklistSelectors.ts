import type { FamilyChecklist } from '../../generated/api'
import { selectFeed, selectFeedEvent, selectOwnRsvp } from '../feeds/feedSelectors'
import type { RootState } from '../types'

/** The checklists that concern the user's household. Use it with useShallowSelector. */
export function selectFamilyChecklists(state: RootState): FamilyChecklist[] {
  return (selectFeed(state)?.checklists ?? []).filter(
    ({ eventId, items }) =>
      eventId === null ||
      items.some(({ isChecked }) => isChecked) ||
      selectMayAttend(state, eventId),
  )
}

/** Those with an item to hand in for the pack, or for an event that the household is going to. */
export function selectDueChecklists(state: RootState): FamilyChecklist[] {
  return selectFamilyChecklists(state).filter(
    ({ eventId, items }) =>
      items.some(({ isChecked }) => !isChecked) &&
      (eventId === null || selectOwnRsvp(state, eventId)?.answer === 'yes'),
  )
}

function selectMayAttend(state: RootState, eventId: string): boolean {
  const event = selectFeedEvent(state, eventId)
  return (
    event !== undefined &&
    event.isForHousehold &&
    event.canceledAt === null &&
    selectOwnRsvp(state, eventId)?.answer !== 'no'
  )
}
