import type {
  ChannelReference,
  ChatOverview,
  Contact,
  GroupInputRequest,
  MessagePage,
  MessageReportInputRequest,
  operations,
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

export function saveGroup(
  http: HttpClient,
  group: ChannelReference,
  body: GroupInputRequest,
): Promise<ChannelReference> {
  return sendRequest(http, 'put', '/packs/{packId}/groups/{channelId}', { path: group, body })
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

export function setChannelMuted(
  http: HttpClient,
  channelId: string,
  isMuted: boolean,
): Promise<void> {
  return sendRequest(http, 'put', '/channels/{channelId}/mute', {
    path: { channelId },
    body: { isMuted },
  })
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
