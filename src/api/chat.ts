import type {
  ChannelReference,
  ChatOverview,
  Contact,
  GroupInputRequest,
  Message,
  MessageInputRequest,
  MessagePage,
  MessageReportInputRequest,
  NotificationLevel,
  operations,
  PatchedGroupUpdateRequest,
} from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function getChatOverview(http: HttpClient, packId: string): Promise<ChatOverview> {
  return sendRequest(http, 'get', '/packs/{packId}/chat', { path: { packId } })
}

export function listContacts(http: HttpClient, packId: string): Promise<Contact[]> {
  return sendRequest(http, 'get', '/packs/{packId}/contacts', { path: { packId } })
}

export function openDirectChannel(
  http: HttpClient,
  packId: string,
  userId: string,
): Promise<ChannelReference> {
  return sendRequest(http, 'post', '/packs/{packId}/direct-channels', {
    path: { packId },
    body: { userId },
  })
}

export function admitHouseholds(http: HttpClient, packId: string, ids: string[]): Promise<void> {
  return sendRequest(http, 'post', '/packs/{packId}/den-admissions', {
    path: { packId },
    body: { ids },
  })
}

export function saveGroup(
  http: HttpClient,
  group: ChannelReference,
  body: GroupInputRequest,
): Promise<ChannelReference> {
  return sendRequest(http, 'put', '/packs/{packId}/groups/{channelId}', { path: group, body })
}

export function updateGroup(
  http: HttpClient,
  group: ChannelReference,
  body: PatchedGroupUpdateRequest,
): Promise<void> {
  return sendRequest(http, 'patch', '/packs/{packId}/groups/{channelId}', { path: group, body })
}

export function takeOverGroup(http: HttpClient, group: ChannelReference): Promise<void> {
  return sendRequest(http, 'post', '/packs/{packId}/groups/{channelId}/takeover', { path: group })
}

export function deleteGroup(http: HttpClient, group: ChannelReference): Promise<void> {
  return sendRequest(http, 'delete', '/packs/{packId}/groups/{channelId}', { path: group })
}

export function leaveGroup(http: HttpClient, group: ChannelReference): Promise<void> {
  return sendRequest(http, 'post', '/packs/{packId}/groups/{channelId}/leave', { path: group })
}

export function listGroupMembers(http: HttpClient, group: ChannelReference): Promise<Contact[]> {
  return sendRequest(http, 'get', '/packs/{packId}/groups/{channelId}/members', { path: group })
}

export function listMessages(
  http: HttpClient,
  channelId: string,
  query?: operations['listMessages']['parameters']['query'],
): Promise<MessagePage> {
  return sendRequest(http, 'get', '/channels/{channelId}/messages', { path: { channelId }, query })
}

export function markChannelRead(
  http: HttpClient,
  channelId: string,
  sequence: number,
): Promise<void> {
  return sendRequest(http, 'put', '/channels/{channelId}/read', {
    path: { channelId },
    body: { sequence },
  })
}

export function setNotificationLevel(
  http: HttpClient,
  channelId: string,
  level: NotificationLevel,
): Promise<void> {
  return sendRequest(http, 'put', '/channels/{channelId}/notification-level', {
    path: { channelId },
    body: { level },
  })
}

export function postMessage(http: HttpClient, body: MessageInputRequest): Promise<Message> {
  return sendRequest(http, 'post', '/messages', { body })
}

export function deleteMessage(http: HttpClient, messageId: string): Promise<void> {
  return sendRequest(http, 'delete', '/messages/{messageId}', { path: { messageId } })
}

export function reportMessage(
  http: HttpClient,
  messageId: string,
  body: MessageReportInputRequest,
): Promise<void> {
  return sendRequest(http, 'put', '/messages/{messageId}/report', { path: { messageId }, body })
}

export function setUserBlocked(
  http: HttpClient,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  return sendRequest(http, isBlocked ? 'put' : 'delete', '/blocked-users/{userId}', {
    path: { userId },
  })
}
