import { selectActivePackId } from '../packs/packSelectors'
import { selectIsFirstPullPending, selectRecords } from '../planning/planningSelectors'
import { selectPackResponses } from '../responses/responseSelectors'
import type { RootState } from '../types'

const SETUP_STEPS = ['calendar', 'scouts', 'families', 'library'] as const
export type SetupStep = (typeof SETUP_STEPS)[number]

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectRemainingSetupSteps(state: RootState): SetupStep[] {
  const isRemaining: Record<SetupStep, boolean> = {
    calendar: selectRecords(state, 'event').length === 0,
    scouts: selectRecords(state, 'scout').length === 0,
    families:
      selectActivePackId(state) === null || selectPackResponses(state)?.households.length === 1,
    library: selectRecords(state, 'meeting').length === 0,
  }
  return selectIsFirstPullPending(state) ? [] : SETUP_STEPS.filter((step) => isRemaining[step])
}
