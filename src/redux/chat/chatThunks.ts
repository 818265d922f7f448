import { v4 as createUuid } from 'uuid'

import * as chatApi from '../../api/chat'
import type { HttpClient } from '../../api/httpClient'
import { joinLines } from '../../domain/text'
import type {
  Channel,
  ChannelReference,
  Contact,
  GroupInputRequest,
  Message,
  MessageInputRequest,
  MessageReportInputRequest,
  NotificationLevel,
  PatchedGroupUpdateRequest,
  PendingAdmission,
} from '../../generated/api'
import { syncNotifications } from '../notifications/notificationThunks'
import type { AppThunk } from '../types'
import { draftChanged, messageDiscarded, messageSubmitted } from './chatSlice'
import { receiveMessage, refreshAllChats, syncHistory } from './chatSync'

export function sendDraft(channelId: string): AppThunk {
  return (dispatch, getState) => {
    const body = getState().chat.drafts[channelId]?.trim()
    if (body) {
      dispatch(messageSubmitted({ id: createUuid(), channelId, body }))
      dispatch(draftChanged({ channelId, text: '' }))
    }
  }
}

/** Keeps what the composer holds, and adds `text` unless it is already there. */
export function appendToDraft(channelId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    const draft = getState().chat.drafts[channelId] ?? ''
    if (!draft.includes(text)) {
      dispatch(draftChanged({ channelId, text: joinLines(draft, text) }))
    }
  }
}

/** Sends over HTTP, for a form that waits for the result. Repeating `input.id` posts once. */
export function postMessage(input: MessageInputRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(receiveMessage(await chatApi.postMessage(http, input)))
  }
}

/** Moves a failed message back to the composer, ahead of any text that is there. */
export function editFailedMessage({ body, channelId, id }: MessageInputRequest): AppThunk {
  return (dispatch, getState) => {
    const text = joinLines(body, getState().chat.drafts[channelId])
    dispatch(draftChanged({ channelId, text }))
    dispatch(messageDiscarded({ channelId, id }))
  }
}

export function deleteMessage({ channelId, id }: Message): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await chatApi.deleteMessage(http, id)
    await dispatch(syncHistory(channelId))
  }
}

export function reportMessage(
  messageId: string,
  input: MessageReportInputRequest,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => chatApi.reportMessage(http, messageId, input)
}

/** Fetches the members of group `channelId`, or without it, everyone that the user may message. */
export function fetchContacts(packId: string, channelId?: string): AppThunk<Promise<Contact[]>> {
  return (_dispatch, _getState, { http }) =>
    channelId
      ? chatApi.listGroupMembers(http, { channelId, packId })
      : chatApi.listContacts(http, packId)
}

export function openDirectChannel(
  packId: string,
  userId: string,
): AppThunk<Promise<ChannelReference>> {
  return changeChannels((http) => chatApi.openDirectChannel(http, packId, userId))
}

export function saveGroup(
  group: ChannelReference,
  input: GroupInputRequest,
): AppThunk<Promise<ChannelReference>> {
  return changeChannels((http) => chatApi.saveGroup(http, group, input))
}

export function updateGroup(
  group: ChannelReference,
  update: PatchedGroupUpdateRequest,
): AppThunk<Promise<void>> {
  return changeChannels((http) => chatApi.updateGroup(http, group, update))
}

export function takeOverGroup(group: ChannelReference): AppThunk<Promise<void>> {
  return changeChannels((http) => chatApi.takeOverGroup(http, group))
}

export function deleteGroup({ id, packId }: Channel): AppThunk<Promise<void>> {
  return changeChannels((http) => chatApi.deleteGroup(http, { channelId: id, packId }))
}

export function leaveGroup({ id, packId }: Channel): AppThunk<Promise<void>> {
  return changeChannels((http) => chatApi.leaveGroup(http, { channelId: id, packId }))
}

export function admitHouseholds(
  packId: string,
  admissions: readonly PendingAdmission[],
): AppThunk<Promise<void>> {
  const ids = admissions.map(({ id }) => id)
  return changeChannels((http) => chatApi.admitHouseholds(http, packId, ids))
}

export function setNotificationLevel(
  channelId: string,
  level: NotificationLevel,
): AppThunk<Promise<void>> {
  return changeChannels((http) => chatApi.setNotificationLevel(http, channelId, level))
}

export function setUserBlocked(userId: string, isBlocked: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(changeChannels((http) => chatApi.setUserBlocked(http, userId, isBlocked)))
    await dispatch(syncNotifications())
  }
}

/** Resolves to the result of `sendRequest`, after the channels have been fetched again. */
function changeChannels<Result>(
  sendRequest: (http: HttpClient) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { http }) => {
    const result = await sendRequest(http)
    await dispatch(refreshAllChats())
    return result
  }
}
