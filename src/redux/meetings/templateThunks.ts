import { v4 as createUuid } from 'uuid'

import { convertToTemplateBlock } from '../../domain/meetings/blocks'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { getMaxCount } from '../../domain/records/rules'
import type { Template } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectMeetingBlocks, selectTemplates } from './meetingSelectors'

/** Returns false, and tells the user, at the template limit. */
export function saveAsTemplate(meetingId: string, title: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const limit = getMaxCount('template')
    if (selectTemplates(getState()).length >= limit) {
      dispatch(toastShown(i18n.t('meetings.templates.limit', { limit })))
      return false
    }
    const blocks = selectMeetingBlocks(getState(), meetingId).map(convertToTemplateBlock)
    dispatch(saveChanges([buildCreate('template', { id: createUuid(), title, blocks })]))
    dispatch(toastShown(i18n.t('meetings.templates.savedToast')))
    return true
  }
}

/** Replaces the template's blocks with the meeting's, with Undo. */
export function updateTemplate(template: Template, meetingId: string): AppThunk {
  return (dispatch, getState) => {
    const blocks = selectMeetingBlocks(getState(), meetingId).map(convertToTemplateBlock)
    const message = i18n.t('meetings.templates.updated', { title: template.title })
    dispatch(saveWithUndo([buildUpdate('template', template, { blocks })], message))
  }
}
