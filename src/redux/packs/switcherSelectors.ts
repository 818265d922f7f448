import { selectLocalRecordCount } from '../planning/planningSelectors'
import type { RootState } from '../types'
import { selectActivePackId, selectIsParent, selectMemberships } from './packSelectors'

/** A parent has planning tools only outside the pack, so the switcher offers them even if empty. */
export function selectOffersLocalRecords(state: RootState): boolean {
  return (
    selectActivePackId(state) === null || selectIsParent(state) || selectLocalRecordCount(state) > 0
  )
}

export function selectCanSwitchPack(state: RootState): boolean {
  const choiceCount = selectMemberships(state).length + (selectOffersLocalRecords(state) ? 1 : 0)
  return choiceCount > 1
}
