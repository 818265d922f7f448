import { v4 as createUuid } from 'uuid'

import { createMeetingEventDraft } from '../../domain/calendar/eventDraft'
import { buildLinkedEventMoves } from '../../domain/calendar/meetingLink'
import { MAX_BLOCKS_PER_MEETING } from '../../domain/limits'
import { type BlockDraft, convertToTemplateBlock } from '../../domain/meetings/blocks'
import type { MeetingDetails } from '../../domain/meetings/meeting'
import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { buildCreate, buildUpdate, type Change } from '../../domain/records/changes'
import type { Meeting } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { createEvent } from '../calendar/calendarThunks'
import { selectTimeZone } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectMeetingBlocks } from './meetingSelectors'

/** Returns the new meeting's id. */
export function createMeeting(
  details: MeetingDetails & { notes?: string },
  blocks: readonly BlockDraft[],
): AppThunk<string> {
  return (dispatch) => {
    const meeting: Meeting = {
      ...details,
      id: createUuid(),
      notes: details.notes ?? '',
      publishedAt: null,
      completedAt: null,
    }
    dispatch(
      saveChanges([buildCreate('meeting', meeting), ...buildBlockCreates(meeting.id, blocks, 0)]),
    )
    return meeting.id
  }
}

/** Also moves the meeting's event, unless the edit changes which event it is linked to. */
export function updateMeetingDetails(
  shownMeeting: Meeting,
  details: Partial<MeetingDetails>,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const update = buildUpdate('meeting', shownMeeting, details)
    const meeting = selectRecord(state, 'meeting', shownMeeting.id) ?? shownMeeting
    const updatedMeeting = { ...meeting, ...update.values }
    const eventMoves =
      updatedMeeting.eventId === meeting.eventId
        ? buildLinkedEventMoves(selectTables(state), meeting, updatedMeeting, selectTimeZone(state))
        : []
    dispatch(saveChanges([update, ...eventMoves]))
  }
}

/** Creates an event for `dens` with the meeting's title and times, and links the two. */
export function addMeetingToCalendar(meeting: Meeting, dens: string[]): AppThunk {
  return (dispatch, getState) => {
    const minutes = calculateTotalMinutes(selectMeetingBlocks(getState(), meeting.id))
    const eventId = dispatch(createEvent(createMeetingEventDraft(meeting, minutes, dens), []))
    dispatch(updateMeetingDetails(meeting, { eventId }))
  }
}

/** Returns false, and tells the user, if the meeting would exceed its block limit. */
export function appendBlocks(meetingId: string, drafts: readonly BlockDraft[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const blocks = selectMeetingBlocks(getState(), meetingId)
    if (blocks.length + drafts.length > MAX_BLOCKS_PER_MEETING) {
      dispatch(toastShown(i18n.t('meetings.blockLimit', { limit: MAX_BLOCKS_PER_MEETING })))
      return false
    }
    const firstOrder = (blocks.at(-1)?.order ?? -1) + 1
    dispatch(saveChanges(buildBlockCreates(meetingId, drafts, firstOrder)))
    return true
  }
}

export function moveBlock(meetingId: string, fromIndex: number, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    const blocks = selectMeetingBlocks(getState(), meetingId)
    if (toIndex >= 0 && toIndex < blocks.length) {
      const movedBlocks = blocks.splice(fromIndex, 1)
      blocks.splice(toIndex, 0, ...movedBlocks)
      dispatch(saveChanges(blocks.map((block, order) => buildUpdate('block', block, { order }))))
    }
  }
}

export function saveAsTemplate(meetingId: string, title: string): AppThunk {
  return (dispatch, getState) => {
    const blocks = selectMeetingBlocks(getState(), meetingId).map(convertToTemplateBlock)
    dispatch(saveChanges([buildCreate('template', { id: createUuid(), title, blocks })]))
  }
}

export function setMeetingPublished(meeting: Meeting, isPublished: boolean): AppThunk {
  const publishedAt = isPublished ? new Date().toISOString() : null
  return saveChanges([buildUpdate('meeting', meeting, { publishedAt })])
}

function buildBlockCreates(
  meetingId: string,
  drafts: readonly BlockDraft[],
  firstOrder: number,
): Change[] {
  return drafts.map((draft, index) =>
    buildCreate('block', {
      ...convertToTemplateBlock(draft),
      id: createUuid(),
      meetingId,
      order: firstOrder + index,
      presenter: draft.presenter ?? '',
      actualSeconds: null,
    }),
  )
}
