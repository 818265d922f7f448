import { isAnyOf } from '@reduxjs/toolkit'

import { CalendarError } from '../../domain/calendar/parsing/CalendarError'
import { countUnreviewedChanges } from '../../domain/calendarImport/planImport'
import { DAY_MS } from '../../domain/time/localTime'
import type { CalendarSource } from '../../generated/api'
import { appStarted } from '../appActions'
import { selectActivePackId } from '../packs/packSelectors'
import { selectRecord, selectRecords } from '../planning/planningSelectors'
import { foregroundChanged, networkChanged } from '../status/statusSlice'
import type { AppThunk, RootState, StartListening } from '../types'
import { selectPendingChangeCount } from './calendarImportSelectors'
import { sourceChecked } from './calendarImportSlice'
import { previewImport } from './calendarImportThunks'

export function addCalendarImportListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, foregroundChanged, networkChanged),
    effect: (_action, { dispatch, extra: { tasks }, getState }) =>
      tasks.runTask('calendarSources', async () => {
        for (const source of selectRecords(getState(), 'calendarSource')) {
          if (isCheckDue(getState(), source)) {
            await dispatch(checkSource(source))
          }
        }
      }),
  })
}

function isCheckDue({ calendarImport, status }: RootState, source: CalendarSource): boolean {
  const checkedAt = calendarImport[source.id]?.checkedAt ?? source.lastImportedAt
  const lastReadMs = Math.max(Date.parse(checkedAt), Date.parse(source.lastImportedAt))
  const isActive = status.isForeground && status.hasNetwork
  return isActive && source.url !== '' && Date.now() - lastReadMs >= DAY_MS
}

/** Counts a link's changes and applies none. An unreadable link keeps its previous count. */
function checkSource(source: CalendarSource): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id: sourceId, lastImportedAt, url } = source
    let changeCount = selectPendingChangeCount(getState(), source)
    try {
      changeCount = countUnreviewedChanges((await dispatch(previewImport({ url }))).plan)
    } catch (error) {
      if (!(error instanceof CalendarError)) {
        throw error
      }
    }
    // A check that lost the network or the active pack midway does not count as the day's check.
    const state = getState()
    if (state.status.hasNetwork && selectRecord(state, 'calendarSource', sourceId)) {
      const checkedAt = new Date().toISOString()
      const check = { packId: selectActivePackId(state), checkedAt, lastImportedAt, changeCount }
      dispatch(sourceChecked({ sourceId, check }))
    }
  }
}
