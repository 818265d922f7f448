import isEqual from 'fast-deep-equal'

import { ApiError } from '../../api/ApiError'
import type { HttpClient } from '../../api/httpClient'
import * as packsApi from '../../api/packs'
import { MAX_LOGO_BYTES } from '../../domain/limits'
import type {
  HouseholdDen,
  InvitePreview,
  JoinInputRequest,
  Membership,
  PackRequest,
} from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { fetchLatest } from '../fetchLatest'
import { selectMemberships } from '../packs/packSelectors'
import {
  exitingPackChanged,
  familyCodeRecognized,
  membershipsReceived,
  membershipUpdated,
  packActivated,
  pendingFamilyCodeChanged,
  pendingInviteCodeChanged,
} from '../packs/packsSlice'
import { selectIsConfirmedAdult } from '../session/sessionSlice'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { fetchMissingPacks, keepMissingPacks, selectLedPacks } from './missingPacks'

/** `onUnchanged` is called in place of dispatching `membershipsReceived` with an equal list. */
export function fetchMemberships(onUnchanged?: () => void): AppThunk<Promise<void>> {
  return (dispatch, getState, { http }) =>
    dispatch(
      fetchLatest({
        canRead: selectIsConfirmedAdult,
        selectCached: selectMemberships,
        async fetchValue() {
          const memberships = await packsApi.listMemberships(http)
          const ledPacks = selectLedPacks(getState())
          return { memberships, missingPacks: await fetchMissingPacks(http, ledPacks, memberships) }
        },
        storeValue({ memberships, missingPacks }) {
          if (isEqual(memberships, selectMemberships(getState()))) {
            onUnchanged?.()
          } else {
            dispatch(keepMissingPacks(missingPacks))
            dispatch(membershipsReceived(memberships))
          }
        },
      }),
    )
}

export function refreshMemberships(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { tasks }) =>
    tasks.runTask('memberships', () => dispatch(fetchMemberships()))
}

export function createPack(input: PackRequest): AppThunk<Promise<Membership>> {
  return async (dispatch, _getState, { http }) => {
    const membership = await packsApi.createPack(http, input)
    dispatch(activateMembership(membership))
    return membership
  }
}

/** Resolves to null if `code` is a family code, which then becomes `pendingFamilyCode`. */
export function previewInvite(code: string): AppThunk<Promise<InvitePreview | null>> {
  return async (dispatch, _getState, { http }) => {
    try {
      return await packsApi.previewInvite(http, code)
    } catch (error) {
      if (error instanceof ApiError && error.code === 'invite_is_family_code') {
        dispatch(familyCodeRecognized(code))
        return null
      }
      throw error
    }
  }
}

export function joinPack(input: JoinInputRequest): AppThunk<Promise<Membership>> {
  return async (dispatch, _getState, { http }) => {
    const membership = await packsApi.joinPack(http, input)
    dispatch(activateMembership(membership))
    dispatch(pendingInviteCodeChanged(''))
    dispatch(pendingFamilyCodeChanged(''))
    const { phoneNumber } = membership
    if (input.familyCode && !input.phoneNumber && phoneNumber) {
      dispatch(toastShown(i18n.t('members.phone.inherited', { phoneNumber })))
    }
    return membership
  }
}

export function rotateInviteCode(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(membershipUpdated({ packId, invite: await packsApi.rotateInviteCode(http, packId) }))
  }
}

export function updatePack(packId: string, input: PackRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const pack = await packsApi.updatePack(http, packId, input)
    dispatch(membershipUpdated({ packId, pack }))
  }
}

/** Opens the photo library and uploads the chosen image, if any. */
export function pickPackLogo(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, services }) => {
    const bytes = await services.imagePicker.pickImage()
    if (!bytes) {
      return
    }
    if (bytes.length > MAX_LOGO_BYTES) {
      throw new ApiError('logo_too_large', `The image exceeds ${MAX_LOGO_BYTES} bytes.`)
    }
    const pack = await packsApi.replacePackLogo(http, packId, bytes)
    dispatch(membershipUpdated({ packId, pack }))
  }
}

export function removePackLogo(packId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(membershipUpdated({ packId, pack: await packsApi.removePackLogo(http, packId) }))
  }
}

export function updateOwnDens(packId: string, dens: HouseholdDen[]): AppThunk<Promise<void>> {
  return changeMembership((http) => packsApi.updateOwnDens(http, packId, dens))
}

export function updateOwnPhoneNumber(packId: string, phoneNumber: string): AppThunk<Promise<void>> {
  return changeMembership((http) => packsApi.updateOwnPhoneNumber(http, packId, phoneNumber))
}

export function linkOwnHousehold(packId: string, familyCode: string): AppThunk<Promise<void>> {
  return changeMembership((http) => packsApi.linkOwnHousehold(http, packId, familyCode))
}

export function unlinkOwnHousehold(packId: string): AppThunk<Promise<void>> {
  return changeMembership((http) => packsApi.unlinkOwnHousehold(http, packId))
}

export function leavePack(packId: string): AppThunk<Promise<void>> {
  return exitPack(packId, packsApi.leavePack, i18n.t('packs.left'))
}

export function deletePack(packId: string): AppThunk<Promise<void>> {
  return exitPack(packId, packsApi.deletePack, i18n.t('packs.delete.deleted'))
}

function exitPack(
  packId: string,
  sendRequest: (http: HttpClient, packId: string) => Promise<void>,
  successMessage: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    dispatch(exitingPackChanged(packId))
    try {
      await sendRequest(http, packId)
      const others = selectMemberships(getState()).filter(({ pack }) => pack.id !== packId)
      dispatch(membershipsReceived(others))
      dispatch(toastShown(successMessage))
    } finally {
      dispatch(exitingPackChanged(null))
    }
  }
}

function changeMembership(
  sendRequest: (http: HttpClient) => Promise<Membership>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const changed = await sendRequest(http)
    const memberships = selectMemberships(getState()).map((membership) =>
      membership.id === changed.id ? changed : membership,
    )
    dispatch(membershipsReceived(memberships))
  }
}

function activateMembership(membership: Membership): AppThunk {
  return (dispatch, getState) => {
    const others = selectMemberships(getState()).filter(({ id }) => id !== membership.id)
    dispatch(membershipsReceived([...others, membership]))
    dispatch(packActivated(membership.pack.id))
  }
}
