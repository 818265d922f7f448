import { createSelector } from '@reduxjs/toolkit'

import { findLinkSuggestion } from '../../domain/members/households'
import { listMemberActivity } from '../../domain/members/memberActivity'
import { isActiveMember, sortMembers } from '../../domain/members/memberList'
import type { RootState } from '../types'

/** Active and former members in display order. Empty for a parent, and until the first response. */
export const selectMembers = createSelector(
  [(state: RootState, packId: string) => state.members.listsByPackId[packId]],
  (members = []) => sortMembers(members),
)

export const selectActiveMembers = createSelector([selectMembers], (members) =>
  members.filter(isActiveMember),
)

export const selectMemberActivity = createSelector([selectMembers], listMemberActivity)

export const selectLinkSuggestion = createSelector(
  [selectActiveMembers, (state: RootState) => state.members.dismissedSuggestionKeys],
  findLinkSuggestion,
)
