import { v4 as createUuid } from 'uuid'

import { ensureCalendarLink, replaceCalendarLink } from '../../api/calendarLink'
import { buildEventCopy } from '../../domain/calendar/eventCopy'
import type { EventDraft } from '../../domain/calendar/eventDraft'
import {
  buildEventRestore,
  buildEventUpdates,
  buildSeries,
  createEventRecord,
  createSeriesValues,
  type EventEdit,
  type Repeat,
} from '../../domain/calendar/eventEdits'
import { moveToDate } from '../../domain/calendar/eventTimes'
import { buildEventDeletes } from '../../domain/calendarImport/buildEventDeletes'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import type { CalendarLink, Event } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectPackProfile, selectTimeZone } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import type { AppThunk } from '../types'

/** Creates an event, and a copy on each date of `repeat`. Returns the first event's id. */
export function createEvent(draft: EventDraft, repeat?: Repeat): AppThunk<string> {
  return (dispatch, getState) => {
    const timeZone = selectTimeZone(getState())
    const event = createEventRecord(draft, timeZone)
    const seriesChanges = buildSeries(event, draft, repeat, timeZone)
    dispatch(saveChanges([buildCreate('event', event), ...seriesChanges]))
    return event.id
  }
}

/** Like createEvent, but each new event is a copy of `source` with its plans, sheets and lists. */
export function duplicateEvent(
  source: Event,
  draft: EventDraft,
  repeat?: Repeat,
): AppThunk<string> {
  return (dispatch, getState) => {
    const tables = selectTables(getState())
    const pack = selectPackProfile(getState())
    const firstCopy = {
      id: createUuid(),
      ...createSeriesValues(repeat),
      draft,
      source,
    }
    const laterCopies = (repeat?.dates ?? []).map((date) => ({
      ...firstCopy,
      id: createUuid(),
      draft: { ...draft, times: moveToDate(draft.times, date) },
    }))
    dispatch(
      saveChanges(
        [firstCopy, ...laterCopies].flatMap((copy) => buildEventCopy(tables, copy, pack)),
      ),
    )
    return firstCopy.id
  }
}

export function updateEvent(edit: EventEdit, repeat?: Repeat): AppThunk {
  return (dispatch, getState) => {
    const timeZone = selectTimeZone(getState())
    const updates = buildEventUpdates(selectTables(getState()), edit, timeZone)
    const seriesChanges = buildSeries(edit.shownEvent.record, edit.draft, repeat, timeZone)
    dispatch(saveChanges([...updates, ...seriesChanges]))
  }
}

export function deleteEventsWithUndo(events: readonly Event[]): AppThunk {
  return (dispatch, getState) => {
    const changes = buildEventDeletes(selectTables(getState()), events)
    const message = i18n.t('calendar.deleted', { count: events.length })
    dispatch(saveWithUndo(changes, message))
  }
}

export function cancelEvent(event: Event, cancelReason: string): AppThunk {
  return cancelEvents([event], cancelReason)
}

/** The changes are pushed together, so each person gets one notification. */
export function cancelEvents(events: readonly Event[], cancelReason: string): AppThunk {
  const values = { canceledAt: new Date().toISOString(), cancelReason }
  return saveChanges(events.map((event) => buildUpdate('event', event, values)))
}

export function restoreEvent(event: Event): AppThunk {
  return saveChanges([buildEventRestore(event)])
}

export function loadSubscriptionLink(packId: string): AppThunk<Promise<CalendarLink>> {
  return (_dispatch, _getState, { http }) => ensureCalendarLink(http, packId)
}

export function replaceSubscriptionLink(packId: string): AppThunk<Promise<CalendarLink>> {
  return (_dispatch, _getState, { http }) => replaceCalendarLink(http, packId)
}
