import { convertToStoredDetails } from '../../domain/meetings/meetingDetails'
import {
  buildEndRetention,
  createMeetingEvent,
  deriveMeetingEventId,
} from '../../domain/meetings/publishing'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { selectPackProfile, selectTimeZone } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import type { AppThunk } from '../types'
import { selectMeeting } from './meetingSelectors'

/** For a meeting without an event: an existing event, or else the dens of the one to create. */
type EventChoice = { denIds?: string[]; eventId?: string | null }

export function publishMeeting(meetingId: string, choice: EventChoice = {}): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const meeting = selectMeeting(state, meetingId)
    if (!meeting || meeting.publishedAt) {
      return
    }
    const { id: packId, timeZone } = selectPackProfile(state)
    const existingEvent = meeting.event ?? selectRecord(state, 'event', choice.eventId)
    const id = deriveMeetingEventId(packId, meetingId, (eventId) =>
      Boolean(selectRecord(state, 'event', eventId)),
    )
    const event =
      existingEvent ?? createMeetingEvent(meeting, { denIds: choice.denIds ?? [], id }, timeZone)
    const update = buildUpdate('meeting', meeting.record, {
      ...(!meeting.event && convertToStoredDetails(meeting, event, timeZone)),
      publishedAt: new Date().toISOString(),
    })
    dispatch(saveChanges(existingEvent ? [update] : [buildCreate('event', event), update]))
  }
}

/** Publishes meetings that have an event in one edit, so that families get one notification. */
export function publishMeetings(meetingIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const publishedAt = new Date().toISOString()
    const changes = meetingIds
      .flatMap((id) => selectRecord(getState(), 'meeting', id) ?? [])
      .filter((meeting) => meeting.eventId && !meeting.publishedAt)
      .map((meeting) => buildUpdate('meeting', meeting, { publishedAt }))
    dispatch(saveChanges(changes))
  }
}

/** The event stays on the calendar, with the end that it showed. */
export function unpublishMeeting(meetingId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const meeting = selectMeeting(state, meetingId)
    if (meeting) {
      dispatch(
        saveChanges([
          ...buildEndRetention(selectTables(state), meeting, selectTimeZone(state)),
          buildUpdate('meeting', meeting.record, { publishedAt: null }),
        ]),
      )
    }
  }
}
