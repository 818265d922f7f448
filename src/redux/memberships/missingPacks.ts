import { hasStatus } from '../../api/ApiError'
import type { HttpClient } from '../../api/httpClient'
import { pullChanges } from '../../api/sync'
import type { Membership, Pack } from '../../generated/api'
import { selectMemberships } from '../packs/packSelectors'
import { packFoundMissing } from '../packs/packsSlice'
import { selectLocalRecordCount } from '../planning/planningSelectors'
import { localProfileChanged } from '../settings/settingsSlice'
import type { AppThunk, RootState } from '../types'

export function selectLedPacks(state: RootState): Pack[] {
  return selectMemberships(state)
    .map(({ pack }) => pack)
    .filter(({ id }) => id in state.planning.replicas)
}

/** Returns those of `packs` that `memberships` lacks although the server did not end them. */
export async function fetchMissingPacks(
  http: HttpClient,
  packs: readonly Pack[],
  memberships: readonly Membership[],
): Promise<Pack[]> {
  const absentPacks = packs.filter(({ id }) => !memberships.some(({ pack }) => pack.id === id))
  const results = await Promise.all(absentPacks.map(({ id }) => isPackMissing(http, id)))
  return absentPacks.filter((_pack, index) => results[index])
}

/** Makes the records of packs that a server restore lost this phone's own. */
export function keepMissingPacks(packs: readonly Pack[]): AppThunk {
  return (dispatch, getState) => {
    for (const pack of packs) {
      if (selectLocalRecordCount(getState()) === 0) {
        const { name, number, timeZone } = pack
        dispatch(localProfileChanged({ name, number, timeZone }))
      }
      dispatch(packFoundMissing({ pack, localProfileId: getState().settings.localProfile.id }))
    }
  }
}

async function isPackMissing(http: HttpClient, packId: string): Promise<boolean> {
  try {
    await pullChanges(http, packId, 0)
    return false
  } catch (error) {
    if (!hasStatus(error, 403, 404)) {
      throw error
    }
    return error.status === 404 && error.code !== 'membership_ended'
  }
}
