import { v4 as createUuid } from 'uuid'

import * as membersApi from '../../api/members'
import { splitIntoBatches } from '../../domain/collections'
import { MAX_HOUSEHOLDS_PER_REMOVAL } from '../../domain/limits'
import type { EventProposal } from '../../domain/packYear/proposals'
import { buildStarterEvents } from '../../domain/packYear/starterYear'
import { buildYearSetup } from '../../domain/packYear/yearCopy'
import { buildCreate } from '../../domain/records/changes'
import { getMaxCount } from '../../domain/records/rules'
import type { LocalDate } from '../../domain/time/localTime'
import type { NoMeetingDate } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { createCheckpoint } from '../createCheckpoint'
import { membersResource } from '../members/membersSlice'
import { selectPackProfile, selectTimeZone } from '../packs/packSelectors'
import { selectRecord, selectRecords } from '../planning/planningSelectors'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import { responsesResource } from '../responses/responsesSlice'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { yieldToUi } from '../yieldToUi'
import { selectCopyProposals, selectProposalContext } from './packYearSelectors'

type YearSetup = {
  addsLionDen: boolean
  /** The ids of the chosen results of selectCopyProposals. */
  copyIds: readonly string[]
  today: LocalDate
  year: number
}

/** Skips the copies that have been made since they were chosen, on this phone or another. */
export function setUpYear({
  addsLionDen,
  copyIds,
  today,
  year,
}: YearSetup): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const copies = selectCopyProposals(getState(), year, today).filter(({ id }) =>
      copyIds.includes(id),
    )
    const context = selectProposalContext(getState(), year, today)
    const changes = await buildYearSetup({ addsLionDen, copies }, context, createCheckpoint())
    await yieldToUi()
    const isSamePack = selectPackProfile(getState()).id === context.directory.packId
    if (changes.length > 0 && isSamePack) {
      const message =
        copies.length > 0
          ? i18n.t('packYear.next.copied', { count: copies.length })
          : i18n.t('packYear.next.lionDenAdded')
      dispatch(saveWithUndo(changes, message))
    }
  }
}

export function addStarterEvents(proposals: readonly EventProposal[]): AppThunk {
  return (dispatch, getState) => {
    const newProposals = proposals.filter(({ id }) => !selectRecord(getState(), 'event', id))
    if (newProposals.length > 0) {
      const changes = buildStarterEvents(newProposals, selectTimeZone(getState()))
      dispatch(saveWithUndo(changes, i18n.t('packYear.starter.added', { count: changes.length })))
    }
  }
}

export function removeHouseholds(
  packId: string,
  householdIds: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    for (const batch of splitIntoBatches(householdIds, MAX_HOUSEHOLDS_PER_REMOVAL)) {
      await membersApi.removeHouseholds(http, packId, batch)
    }
    await Promise.all([
      dispatch(membersResource.refresh(packId)),
      dispatch(responsesResource.refresh(packId)),
    ])
  }
}

/** Returns false, adds nothing and tells the user if the pack is at its limit. */
export function addNoMeetingDate(values: Omit<NoMeetingDate, 'id'>): AppThunk<boolean> {
  return (dispatch, getState) => {
    const limit = getMaxCount('noMeetingDate')
    if (selectRecords(getState(), 'noMeetingDate').length >= limit) {
      dispatch(toastShown(i18n.t('packYear.noMeetingDates.limit', { limit })))
      return false
    }
    dispatch(saveChanges([buildCreate('noMeetingDate', { ...values, id: createUuid() })]))
    return true
  }
}
