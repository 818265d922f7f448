import { createSelector } from '@reduxjs/toolkit'

import { findLinkSuggestion } from '../../domain/members/households'
import { isActiveMember, sortMembers } from '../../domain/members/memberList'
import type { RootState } from '../types'

/** Active and removed members in display order. Empty for a parent, and until the first response. */
export const selectMembers = createSelector(
  [(state: RootState, packId: string) => state.members.listsByPackId[packId]],
  (members = []) => sortMembers(members),
)

export const selectActiveMembers = createSelector([selectMembers], (members) =>
  members.filter(isActiveMember),
)

export const selectLinkSuggestion = createSelector(
  [selectActiveMembers, (state: RootState) => state.members.dismissedSuggestionKeys],
  findLinkSuggestion,
)
