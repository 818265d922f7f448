import isEqual from 'fast-deep-equal'

import * as packsApi from '../../api/packs'
import type { JoinInputRequest, Membership, PackRequest } from '../../generated/api'
import { selectIsConfirmedAdult, selectUser } from '../session/sessionSlice'
import type { AppThunk } from '../types'
import { selectMemberships } from './packSelectors'
import {
  inviteReplaced,
  membershipsReceived,
  packActivated,
  pendingInviteCodeChanged,
} from './packsSlice'

export function fetchMemberships(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const stateBefore = getState()
    if (!selectIsConfirmedAdult(stateBefore)) {
      return
    }
    const memberships = await packsApi.listMemberships(http)
    // A response that predates a join, or a change of account, would drop that pack's data.
    const isStale =
      selectMemberships(getState()) !== selectMemberships(stateBefore) ||
      selectUser(getState())?.id !== selectUser(stateBefore)?.id
    if (isStale) {
      await dispatch(fetchMemberships())
    } else if (!isEqual(memberships, selectMemberships(getState()))) {
      dispatch(membershipsReceived(memberships))
    }
  }
}

export function createPack(input: PackRequest): AppThunk<Promise<Membership>> {
  return async (dispatch, _getState, { http }) => {
    const membership = await packsApi.createPack(http, input)
    dispatch(activateMembership(membership))
    return membership
  }
}

export function joinPack(input: JoinInputRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(activateMembership(await packsApi.joinPack(http, input)))
    dispatch(pendingInviteCodeChanged(''))
  }
}

export function rotateInviteCode(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(inviteReplaced({ packId, invite: await packsApi.rotateInviteCode(http, packId) }))
  }
}

function activateMembership(membership: Membership): AppThunk {
  return (dispatch, getState) => {
    const others = selectMemberships(getState()).filter(({ id }) => id !== membership.id)
    dispatch(membershipsReceived([...others, membership]))
    dispatch(packActivated(membership.pack.id))
  }
}
