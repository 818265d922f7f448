import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { JoinCodes } from '../../domain/packs/inviteCode'
import type { Membership, Pack } from '../../generated/api'
import { signedOut } from '../appActions'

/** `isMissing` marks a pack that a server restore lost, whose records this phone kept. */
export type EndedPack = Pack & { isMissing?: boolean }

type PacksState = {
  memberships: Membership[]
  /** Null selects this phone's own records. */
  activePackId: string | null
  /** The code being joined with, kept through sign-in, the age gate and a restart. */
  pendingInviteCode: string
  /** A family code that was received, until it is used or declined, or the user signs out. */
  pendingFamilyCode: string
  /** Packs whose membership ended elsewhere, until the user has been told. */
  endedPacks: EndedPack[]
  /** The pack that this phone is leaving or deleting, which is never added to `endedPacks`. */
  exitingPackId: string | null
}

type MembershipUpdate = { packId: string } & Partial<Pick<Membership, 'invite' | 'pack'>>

const initialState: PacksState = {
  memberships: [],
  activePackId: null,
  pendingInviteCode: '',
  pendingFamilyCode: '',
  endedPacks: [],
  exitingPackId: null,
}

export const packsSlice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    membershipsReceived(state, { payload: memberships }: PayloadAction<Membership[]>) {
      const packIds = new Set<string | null>(memberships.map(({ pack }) => pack.id))
      const hasChosenPhone = state.activePackId === null && state.memberships.length > 0
      if (!hasChosenPhone && !packIds.has(state.activePackId)) {
        state.activePackId = memberships[0]?.pack.id ?? null
      }
      const knownPacks = [...state.endedPacks, ...state.memberships.map(({ pack }) => pack)]
      state.endedPacks = knownPacks.filter(
        ({ id }) => !packIds.has(id) && id !== state.exitingPackId,
      )
      state.memberships = memberships
    },
    packFoundMissing(
      state,
      { payload: { pack } }: PayloadAction<{ pack: Pack; localProfileId: string }>,
    ) {
      state.memberships = state.memberships.filter((membership) => membership.pack.id !== pack.id)
      state.endedPacks.push({ ...pack, isMissing: true })
      if (state.activePackId === pack.id) {
        state.activePackId = null
      }
    },
    membershipUpdated(state, { payload: { packId, ...fields } }: PayloadAction<MembershipUpdate>) {
      const membership = state.memberships.find(({ pack }) => pack.id === packId)
      if (membership) {
        Object.assign(membership, fields)
      }
    },
    packActivated(state, action: PayloadAction<string | null>) {
      state.activePackId = action.payload
    },
    pendingInviteCodeChanged(state, action: PayloadAction<string>) {
      state.pendingInviteCode = action.payload
    },
    pendingFamilyCodeChanged(state, action: PayloadAction<string>) {
      state.pendingFamilyCode = action.payload
    },
    /** The two codes can come in separate links, in either order. */
    joinLinkReceived(state, { payload: { familyCode, inviteCode } }: PayloadAction<JoinCodes>) {
      state.pendingFamilyCode = familyCode || state.pendingFamilyCode
      state.pendingInviteCode = inviteCode || state.pendingInviteCode
    },
    familyCodeRecognized(state, action: PayloadAction<string>) {
      state.pendingFamilyCode = action.payload
      state.pendingInviteCode = ''
    },
    exitingPackChanged(state, action: PayloadAction<string | null>) {
      state.exitingPackId = action.payload
    },
    endedPackAnnounced(state, { payload: packId }: PayloadAction<string>) {
      state.endedPacks = state.endedPacks.filter(({ id }) => id !== packId)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, ({ endedPacks, pendingInviteCode }) => ({
      ...initialState,
      endedPacks: endedPacks.filter(({ isMissing }) => isMissing),
      pendingInviteCode,
    }))
  },
})

export const {
  endedPackAnnounced,
  exitingPackChanged,
  familyCodeRecognized,
  joinLinkReceived,
  membershipsReceived,
  membershipUpdated,
  packActivated,
  packFoundMissing,
  pendingFamilyCodeChanged,
  pendingInviteCodeChanged,
} = packsSlice.actions
