import { v4 as createUuid } from 'uuid'

import { buildEventDeletes } from '../../domain/calendarImport/buildEventDeletes'
import { truncateNotes } from '../../domain/library/copying'
import { MAX_BLOCKS_PER_MEETING } from '../../domain/limits'
import { type BlockDraft, convertToTemplateBlock } from '../../domain/meetings/blocks'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import {
  buildDetailsChanges,
  convertToStoredDetails,
  type MeetingDetails,
} from '../../domain/meetings/meetingDetails'
import { buildEndRetention } from '../../domain/meetings/publishing'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import { joinParagraphs } from '../../domain/text'
import { i18n } from '../../global/translations/i18n'
import { selectTimeZone } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectEmptyMeeting, selectMeeting, selectMeetingBlocks } from './meetingSelectors'

/**
 * Returns the meeting's id. If the event consists of one meeting without blocks, such as one that
 * only holds awards, that meeting is filled instead.
 */
export function createMeeting(
  details: MeetingDetails & { notes?: string },
  blocks: readonly BlockDraft[],
): AppThunk<string> {
  return (dispatch, getState) => {
    const event = selectRecord(getState(), 'event', details.eventId)
    const storedDetails = convertToStoredDetails(details, event, selectTimeZone(getState()))
    const emptyMeeting = event && selectEmptyMeeting(getState(), event.id)
    const id = emptyMeeting?.id ?? createUuid()
    const notes = truncateNotes(joinParagraphs(emptyMeeting?.notes ?? '', details.notes ?? ''))
    const change = emptyMeeting
      ? buildUpdate('meeting', emptyMeeting.record, { ...storedDetails, notes })
      : buildCreate('meeting', { ...storedDetails, id, notes })
    dispatch(saveChanges([change, ...buildBlockCreates(id, blocks, 0)]))
    return id
  }
}

/** `shownMeeting` is the meeting as it was when its form opened. */
export function updateMeetingDetails(
  shownMeeting: ResolvedMeeting,
  changedDetails: Partial<MeetingDetails>,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const details = { ...shownMeeting, ...changedDetails }
    dispatch(
      saveChanges(
        buildDetailsChanges(selectTables(state), shownMeeting, details, selectTimeZone(state)),
      ),
    )
  }
}

/** Unless `deletesEvent`, the meeting's event stays, with the end that it showed. */
export function deleteMeetingWithUndo(
  meetingId: string,
  { deletesEvent }: { deletesEvent: boolean },
): AppThunk {
  return (dispatch, getState) => {
    const meeting = selectMeeting(getState(), meetingId)
    if (!meeting) {
      return
    }
    const tables = selectTables(getState())
    const eventChanges =
      deletesEvent && meeting.event
        ? buildEventDeletes(tables, [meeting.event])
        : buildEndRetention(tables, meeting, selectTimeZone(getState()))
    const message = i18n.t(deletesEvent ? 'meetings.delete.bothDeleted' : 'meetings.menu.deleted')
    dispatch(saveWithUndo([buildDelete('meeting', meeting.record), ...eventChanges], message))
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
    }),
  )
}
