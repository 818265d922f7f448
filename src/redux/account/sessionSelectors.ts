import { selectUnsentCount } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** Counts the changes that a sign-out would discard: unsent, rejected, and unsent RSVPs. */
export function selectUnsavedChangeCount(state: RootState): number {
  const { planning, responses } = state
  return selectUnsentCount(state) + planning.failures.length + responses.queuedRsvps.length
}

/** Counts the chat messages that a sign-out would discard, including drafts. */
export function selectUnsentMessageCount({ chat }: RootState): number {
  return (
    chat.outgoingMessages.length + Object.values(chat.drafts).filter((text) => text.trim()).length
  )
}

export function selectUnsavedCount(state: RootState): number {
  return selectUnsavedChangeCount(state) + selectUnsentMessageCount(state)
}
