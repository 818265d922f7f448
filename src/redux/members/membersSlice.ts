import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { Member } from '../../generated/api'
import { signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'

type MembersState = {
  /** The member list of each pack that the user leads. */
  listsByPackId: Record<string, Member[]>
  dismissedSuggestionKeys: string[]
}

const initialState: MembersState = { listsByPackId: {}, dismissedSuggestionKeys: [] }

export const membersSlice = createSlice({
  name: 'members',
  initialState,
  reducers: {
    membersReceived(state, { payload }: PayloadAction<{ packId: string; members: Member[] }>) {
      state.listsByPackId[payload.packId] = payload.members
    },
    linkSuggestionDismissed(state, action: PayloadAction<string>) {
      state.dismissedSuggestionKeys.push(action.payload)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      for (const packId of Object.keys(state.listsByPackId)) {
        if (!memberships.some(({ pack, role }) => pack.id === packId && role !== 'parent')) {
          delete state.listsByPackId[packId]
        }
      }
    })
  },
})

export const { linkSuggestionDismissed, membersReceived } = membersSlice.actions
