import { createSelector, lruMemoize } from '@reduxjs/toolkit'

import type { PhoneData } from '../../domain/backup/planRestore'
import type { Pack } from '../../generated/api'
import { selectMemberships } from '../packs/packSelectors'
import { selectHasPulled } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** What belongs to this phone, whichever pack is active. */
export const selectPhoneData = createSelector(
  [(state: RootState) => state.planning.localTables, (state: RootState) => state.settings],
  (tables, settings): PhoneData => {
    const { appearance, isCueSoundEnabled, isCueVibrationEnabled } = settings
    const { name, number, timeZone, yearStartMonth } = settings.localProfile
    return {
      preferences: { appearance, isCueSoundEnabled, isCueVibrationEnabled },
      profile: { name, number, timeZone, yearStartMonth },
      tables,
    }
  },
  { memoize: lruMemoize },
)

/** The led packs whose records have been downloaded. Use it with useShallowSelector. */
export function selectExportablePacks(state: RootState): Pack[] {
  return selectMemberships(state)
    .map(({ pack }) => pack)
    .filter(({ id }) => selectHasPulled(state, id))
}
