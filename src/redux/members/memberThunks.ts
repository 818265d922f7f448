import type { HttpClient } from '../../api/httpClient'
import type { MemberKey } from '../../api/members'
import * as membersApi from '../../api/members'
import { listCurrentDenIds } from '../../domain/dens/denDirectory'
import { convertToLocal } from '../../domain/time/localTime'
import type { HouseholdDen, PositionInputRequest, Role } from '../../generated/api'
import { selectPackDenDirectory } from '../dens/denSelectors'
import { refreshMemberships } from '../memberships/packThunks'
import { selectMembership } from '../packs/packSelectors'
import { sendAfterSync } from '../sync/sendAfterSync'
import type { AppThunk } from '../types'
import { membersResource } from './membersSlice'

type MemberThunk = AppThunk<Promise<void>>

/** Syncs first, because a user who steps down to parent can no longer push. */
export function changeMemberRole(key: MemberKey, role: Role): MemberThunk {
  const request = sendMemberChange(key, (http) => membersApi.changeMemberRole(http, key, role))
  return sendAfterSync(key.packId, request)
}

export function updateHouseholdDens(key: MemberKey, dens: HouseholdDen[]): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.updateHouseholdDens(http, key, dens))
}

export function updateMemberPosition(key: MemberKey, position: PositionInputRequest): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.updateMemberPosition(http, key, position))
}

/** Makes a user who leads no current den of the pack the leader of `denIds`, in the background. */
export function setInitialLedDens(packId: string, denIds: string[]): MemberThunk {
  return async (dispatch, getState, { tasks }) => {
    const membership = selectMembership(getState(), packId)
    if (!membership || denIds.length === 0) {
      return
    }
    const { id: memberId, ledDenIds, pack, title } = membership
    const directory = selectPackDenDirectory(getState(), packId)
    const today = convertToLocal(Date.now(), pack.timeZone).date
    if (listCurrentDenIds(directory, ledDenIds, today).length === 0) {
      // The ended dens stay assigned, because that grants access to their channels.
      const position = { ledDenIds: [...new Set([...ledDenIds, ...denIds])], title }
      const request = updateMemberPosition({ memberId, packId }, position)
      await tasks.runTask('ledDens', () => dispatch(sendAfterSync(packId, request)))
    }
  }
}

export function setMemberMuted(key: MemberKey, isMuted: boolean): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.setMemberMuted(http, key, isMuted))
}

export function removeMember(key: MemberKey): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.removeMember(http, key))
}

export function readmitMember(key: MemberKey): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.readmitMember(http, key))
}

export function linkHouseholds(key: MemberKey, relativeId: string): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.linkHouseholds(http, key, relativeId))
}

export function unlinkHousehold(key: MemberKey): MemberThunk {
  return sendMemberChange(key, (http) => membersApi.unlinkHousehold(http, key))
}

/** A change can affect other members and the user's own membership, so both are fetched again. */
function sendMemberChange(
  { packId }: MemberKey,
  sendRequest: (http: HttpClient) => Promise<unknown>,
): MemberThunk {
  return async (dispatch, _getState, { http }) => {
    await sendRequest(http)
    await Promise.all([dispatch(refreshMemberships()), dispatch(membersResource.refresh(packId))])
  }
}
