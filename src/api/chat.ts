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

export async function getChatOverview(http: HttpClient, packId: string): Promise<ChatOverview> {
  return (await http.get(`/packs/${packId}/chat`)).data
}

export async function listContacts(http: HttpClient, packId: string): Promise<Contact[]> {
  return (await http.get(`/packs/${packId}/contacts`)).data
}

export async function openDirectChannel(
  http: HttpClient,
  packId: string,
  userId: string,
): Promise<ChannelReference> {
  return (await http.post(`/packs/${packId}/direct-channels`, { userId })).data
}

export async function saveGroup(
  http: HttpClient,
  group: ChannelReference,
  body: GroupInputRequest,
): Promise<ChannelReference> {
  return (await http.put(getGroupPath(group), body)).data
}

export async function deleteGroup(http: HttpClient, group: ChannelReference): Promise<void> {
  await http.delete(getGroupPath(group))
}

export async function leaveGroup(http: HttpClient, group: ChannelReference): Promise<void> {
  await http.post(`${getGroupPath(group)}/leave`)
}

export async function listGroupMembers(
  http: HttpClient,
  group: ChannelReference,
): Promise<Contact[]> {
  return (await http.get(`${getGroupPath(group)}/members`)).data
}

export async function listMessages(
  http: HttpClient,
  channelId: string,
  params?: operations['listMessages']['parameters']['query'],
): Promise<MessagePage> {
  return (await http.get(`/channels/${channelId}/messages`, { params })).data
}

export async function markChannelRead(
  http: HttpClient,
  channelId: string,
  sequence: number,
): Promise<void> {
  await http.put(`/channels/${channelId}/read`, { sequence })
}

export async function setChannelMuted(
  http: HttpClient,
  channelId: string,
  isMuted: boolean,
): Promise<void> {
  await http.put(`/channels/${channelId}/mute`, { isMuted })
}

export async function deleteMessage(http: HttpClient, messageId: string): Promise<void> {
  await http.delete(`/messages/${messageId}`)
}

export async function reportMessage(
  http: HttpClient,
  messageId: string,
  body: MessageReportInputRequest,
): Promise<void> {
  await http.put(`/messages/${messageId}/report`, body)
}

export async function setUserBlocked(
  http: HttpClient,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  await http.request({ method: isBlocked ? 'put' : 'delete', url: `/blocked-users/${userId}` })
}

function getGroupPath({ channelId, packId }: ChannelReference): string {
  return `/packs/${packId}/groups/${channelId}`
}
