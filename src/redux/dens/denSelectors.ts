import { createSelector } from '@reduxjs/toolkit'

import { type DenDirectory, listCurrentDenIds } from '../../domain/dens/denDirectory'
import { listRecords } from '../../domain/records/tables'
import type { LocalDate } from '../../domain/time/localTime'
import type { Den } from '../../generated/api'
import {
  selectActiveMembership,
  selectActivePackId,
  selectLeadsPack,
  selectMembership,
} from '../packs/packSelectors'
import { selectPackTables } from '../planning/planningSelectors'
import type { PackProfile } from '../settings/settingsSlice'
import type { RootState } from '../types'

const NO_DENS: readonly Den[] = []

/** Reads the feed for a parent, and the planning records for anyone else. */
function selectPackDens(state: RootState, packId: string | null): readonly Den[] {
  return packId === null || selectLeadsPack(state, packId)
    ? listRecords(selectPackTables(state, packId), 'den')
    : (state.feeds[packId]?.feed.dens ?? NO_DENS)
}

function selectProfile(state: RootState, packId: string | null): PackProfile {
  return selectMembership(state, packId)?.pack ?? state.settings.localProfile
}

/** Takes `(state, packId)`. A null `packId` selects this phone's own dens. */
export const selectPackDenDirectory = createSelector(
  [selectPackDens, selectProfile],
  (dens, { id, yearStartMonth }): DenDirectory => ({ dens, packId: id, yearStartMonth }),
)

/** The dens of the active pack, or this phone's own. */
export function selectDenDirectory(state: RootState): DenDirectory {
  return selectPackDenDirectory(state, selectActivePackId(state))
}

/** Takes `(state, today)`. Unlike the membership's `ledDenIds`, it has no ended or merged den. */
export const selectLedDenIds = createSelector(
  [selectActiveMembership, selectDenDirectory, (_state: RootState, today: LocalDate) => today],
  (membership, directory, today) =>
    listCurrentDenIds(directory, membership?.ledDenIds ?? [], today),
)
