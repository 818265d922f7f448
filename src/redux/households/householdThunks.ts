import type { HouseholdKey } from '../../api/households'
import * as householdsApi from '../../api/households'
import type { HttpClient } from '../../api/httpClient'
import type { HouseholdInputRequest } from '../../generated/api'
import { membersResource } from '../members/membersSlice'
import { responsesResource } from '../responses/responsesSlice'
import type { AppThunk } from '../types'

type HouseholdThunk = AppThunk<Promise<void>>

export function saveUnregisteredHousehold(
  key: HouseholdKey,
  input: HouseholdInputRequest,
): HouseholdThunk {
  return sendHouseholdChange(key, (http) =>
    householdsApi.saveUnregisteredHousehold(http, key, input),
  )
}

export function deleteUnregisteredHousehold(key: HouseholdKey): HouseholdThunk {
  return sendHouseholdChange(key, (http) => householdsApi.deleteUnregisteredHousehold(http, key))
}

export function linkUnregisteredHousehold(key: HouseholdKey, memberId: string): HouseholdThunk {
  return sendHouseholdChange(key, (http) =>
    householdsApi.linkUnregisteredHousehold(http, key, memberId),
  )
}

export function replaceHouseholdPage(key: HouseholdKey): HouseholdThunk {
  return sendHouseholdChange(key, (http) => householdsApi.replaceHouseholdPage(http, key))
}

export function revokeHouseholdPage(key: HouseholdKey): HouseholdThunk {
  return sendHouseholdChange(key, (http) => householdsApi.revokeHouseholdPage(http, key))
}

function sendHouseholdChange(
  { packId }: HouseholdKey,
  sendRequest: (http: HttpClient) => Promise<unknown>,
): HouseholdThunk {
  return async (dispatch, _getState, { http }) => {
    await sendRequest(http)
    await Promise.all([
      dispatch(responsesResource.refresh(packId)),
      dispatch(membersResource.refresh(packId)),
    ])
  }
}
