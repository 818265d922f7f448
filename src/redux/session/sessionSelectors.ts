import { selectUnsentCount } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** Counts what a sign-out would discard: unsent changes, rejected changes and unsent RSVPs. */
export function selectUnsavedCount(state: RootState): number {
  const { planning, responses } = state
  return selectUnsentCount(state) + planning.failures.length + responses.queuedRsvps.length
}
