import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { listMembers } from '../../api/members'
import type { Member } from '../../generated/api'
import { signedOut } from '../appActions'
import { createPackResource, type PackResource } from '../resources/createPackResource'

type MembersState = {
  /** The member list of each pack that the user leads. */
  listsByPackId: Record<string, Member[]>
  dismissedSuggestionKeys: string[]
}

export const membersResource: PackResource<Member[]> = createPackResource({
  name: 'members',
  audience: 'leaders',
  topics: ['members'],
  fetchValue: listMembers,
  selectCached: (state, packId) => state.members.listsByPackId[packId],
})

const initialState: MembersState = { listsByPackId: {}, dismissedSuggestionKeys: [] }

export const membersSlice = createSlice({
  name: 'members',
  initialState,
  reducers: {
    linkSuggestionDismissed(state, action: PayloadAction<string>) {
      state.dismissedSuggestionKeys.push(action.payload)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
    membersResource.addReducers(builder, (state) => state.listsByPackId)
  },
})

export const { linkSuggestionDismissed } = membersSlice.actions
