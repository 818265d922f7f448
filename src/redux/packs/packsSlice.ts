import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Invite, Membership } from '../../generated/api'
import { signedOut } from '../appActions'

type PacksState = {
  memberships: Membership[]
  /** Null selects this phone's own records. */
  activePackId: string | null
  /** The code being joined with, kept through sign-in, the age gate and a restart. */
  pendingInviteCode: string
}

const initialState: PacksState = { memberships: [], activePackId: null, pendingInviteCode: '' }

export const packsSlice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    membershipsReceived(state, { payload: memberships }: PayloadAction<Membership[]>) {
      const hasChosenPhone = state.activePackId === null && state.memberships.length > 0
      const isStillMember = memberships.some(({ pack }) => pack.id === state.activePackId)
      if (!hasChosenPhone && !isStillMember) {
        state.activePackId = memberships[0]?.pack.id ?? null
      }
      state.memberships = memberships
    },
    packActivated(state, action: PayloadAction<string | null>) {
      state.activePackId = action.payload
    },
    inviteReplaced(state, { payload }: PayloadAction<{ packId: string; invite: Invite }>) {
      const membership = state.memberships.find(({ pack }) => pack.id === payload.packId)
      if (membership) {
        membership.invite = payload.invite
      }
    },
    pendingInviteCodeChanged(state, action: PayloadAction<string>) {
      state.pendingInviteCode = action.payload
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, ({ pendingInviteCode }) => ({ ...initialState, pendingInviteCode }))
  },
})

export const { inviteReplaced, membershipsReceived, packActivated, pendingInviteCodeChanged } =
  packsSlice.actions
