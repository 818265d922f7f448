import { createSelector } from '@reduxjs/toolkit'

import { sortBy } from '../../domain/collections'
import { findProfileSuggestion, isUnregistered } from '../../domain/members/households'
import { normalizeText } from '../../domain/text'
import { selectActiveMembers } from '../members/memberSelectors'
import { selectPackResponses } from '../responses/responseSelectors'
import type { RootState } from '../types'

/** The active pack's families without the app, by name. Empty for a parent. */
export const selectUnregisteredHouseholds = createSelector(
  [(state: RootState) => selectPackResponses(state)?.households],
  (households = []) =>
    sortBy(households.filter(isUnregistered), ({ profile }) => normalizeText(profile.name)),
)

/** Takes `(state, packId)`, with the active pack's id. */
export const selectProfileSuggestion = createSelector(
  [
    selectActiveMembers,
    selectUnregisteredHouseholds,
    (state: RootState) => state.members.dismissedSuggestionKeys,
  ],
  findProfileSuggestion,
)
