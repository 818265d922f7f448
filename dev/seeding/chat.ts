import { v4 as createUuid } from 'uuid'

import { admitHouseholds, getChatOverview, postMessage, saveGroup } from '../../src/api/chat'
import type { ServerEvent } from '../../src/api/socketEvents'
import type { Message, MessageInputRequest, PollInputRequest } from '../../src/generated/api'
import { getDateFromToday } from './records'
import type { TestApi, TestMember } from './TestApi'

export function buildMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    channelId: 'channel',
    sender: { id: 'dana', displayName: 'Dana Wu' },
    senderRole: 'parent',
    body: `Message ${sequence}`,
    eventId: null,
    sequence,
    revision: sequence,
    sentAt: '2027-01-19T18:00:00.000Z',
    ...fields,
  }
}

export function buildBodies(count: number) {
  return Array.from({ length: count }, (_value, index) => `Message ${index + 1}`)
}

export async function getAnnouncementsId({ http, packId }: TestMember) {
  const { channels } = await getChatOverview(http, packId)
  return channels.find(({ kind }) => kind === 'announcements')!.id
}

/** `member` must lead the den's channel, or have been admitted to it. */
export async function getDenChannelId({ http, packId }: TestMember, denId: string) {
  const { channels } = await getChatOverview(http, packId)
  return channels.find((channel) => channel.denId === denId)!.id
}

export async function admitAllHouseholds({ http, packId }: TestMember) {
  const { pendingAdmissions } = await getChatOverview(http, packId)
  const ids = pendingAdmissions.map(({ id }) => id)
  await admitHouseholds(http, packId, ids)
}

export async function postAnnouncement(
  leader: TestMember,
  body: string,
  fields: Partial<MessageInputRequest> = {},
) {
  const channelId = await getAnnouncementsId(leader)
  return postMessage(leader.http, { id: createUuid(), channelId, body, ...fields })
}

export function buildDatePoll(): PollInputRequest {
  return {
    kind: 'date',
    options: [35, 36, 42].map(getDateFromToday),
    eventTitle: 'Pack hike',
    closesOn: getDateFromToday(5),
  }
}

export async function createGroup(
  { http, packId }: TestMember,
  members: TestMember[],
  name = 'Wolf den',
) {
  const userIds = members.map(({ user }) => user.id)
  return (await saveGroup(http, { channelId: createUuid(), packId }, { name, userIds })).channelId
}

/** Creates a pack whose leader and parent share the group "Wolf den". */
export async function createPackWithGroup(api: TestApi) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  return { channelId: await createGroup(leader, [parent]), leader, packId: leader.packId, parent }
}

/** Sends `payload` on a new socket, and resolves to the event that responds to it. */
export async function sendFrame(api: TestApi, { token }: TestMember, payload: MessageInputRequest) {
  const { apiBaseUrl, openSocket } = api.connection
  const response = Promise.withResolvers<ServerEvent>()
  const socket = openSocket(`${apiBaseUrl.replace('http', 'ws')}/socket`, token, {
    onOpen: () => socket.send(JSON.stringify({ event: 'message:send', payload })),
    onMessage: (frame) => frame.includes(payload.id) && response.resolve(JSON.parse(frame)),
    onClose: (code) => response.reject(new Error(`Socket closed with code ${code}.`)),
  })
  return response.promise.finally(() => socket.close())
}

/** Sends one message per body, and resolves to the id of the last. */
export async function postMessages(
  api: TestApi,
  sender: TestMember,
  channelId: string,
  ...bodies: string[]
) {
  const inputs = bodies.map((body) => ({ id: createUuid(), channelId, body }))
  for (const input of inputs) {
    const { event, payload } = await sendFrame(api, sender, input)
    if (event === 'error') {
      throw new Error(`The API rejected a message with code ${payload.code}.`)
    }
  }
  return inputs.at(-1)!.id
}
