import { v5 as createNamedUuid } from 'uuid'

import type { Channel, ChatUser, Contact } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, rejectRequest } from '../FakeBackend'
import { listFakeDens } from '../fakeDens'
import { withdrawMemberNotifications } from '../fakeNotifications'
import { type FakeChannel, type FakeChat, serializeChatUser } from './FakeChat'
import { getDenRestriction } from './FakeDenAccess'
import { serializeContacts } from './serializeContacts'

export function createChannelRoutes(backend: FakeBackend, chat: FakeChat): Route[] {
  function listUsers(): ChatUser[] {
    return [...backend.usersByLogin.values()].map(serializeChatUser)
  }

  function listContacts(token: string, packId: string): Contact[] {
    const member = backend.getMember(token, packId)
    const others = backend.listMembers(packId).filter((other) => other !== member)
    return serializeContacts(
      member,
      others.filter(({ role }) => member.role !== 'parent' || role !== 'parent'),
    )
  }

  function serializeChannel(channel: FakeChannel, member: FakeMember): Channel {
    const { id, kind, name, packId, revision, userIds } = channel
    const peerId = kind === 'direct' && userIds.find((userId) => userId !== member.user.id)
    return {
      id,
      kind,
      name,
      packId,
      revision,
      readSequence: channel.readSequences.get(member.user) ?? 0,
      denId: channel.denId ?? null,
      notificationLevel: channel.notificationLevels.get(member.user) ?? 'leaders',
      peer: listUsers().find((user) => user.id === peerId) ?? null,
      postingRestriction: chat.getPostingRestriction(channel, member),
    }
  }

  return [
    defineRoute('get', '/packs/{packId}/chat', ({ path: { packId }, token }) => {
      const member = backend.getMember(token, packId)
      chat.addChannelIfMissing({
        id: createNamedUuid('announcements', packId),
        kind: 'announcements',
        packId,
        userIds: [],
      })
      for (const { id: denId } of listFakeDens(member.pack)) {
        chat.addChannelIfMissing({
          id: createNamedUuid(denId, packId),
          denId,
          kind: 'den',
          packId,
          userIds: [],
        })
      }
      const channels = chat.listChannels(token).filter((channel) => channel.packId === packId)
      const senderIds = channels.flatMap(({ messages }) => messages.map(({ sender }) => sender?.id))
      const isLeading = member.role !== 'parent'
      return {
        channels: channels.map((channel) => serializeChannel(channel, member)),
        blockedUsers: listUsers().filter(({ id }) => chat.blocks.has(`${member.user.id}/${id}`)),
        senders: backend
          .listMembers(packId)
          .filter(({ role, user }) => role !== 'parent' || senderIds.includes(user.id))
          .map(({ ledDenIds, role, title, user }) => ({
            ...serializeChatUser(user),
            title: role === 'parent' ? '' : title,
            isDenLeader:
              role !== 'parent' &&
              ledDenIds.some((denId) => !getDenRestriction(member.pack, denId)),
          })),
        pendingAdmissions: isLeading ? chat.denAccess.listPendingAdmissions(member.pack) : [],
        leaderlessGroups: [...chat.channels.values()]
          .filter(
            (channel) => isLeading && channel.packId === packId && chat.isLeaderlessGroup(channel),
          )
          .map(({ id, name }) => ({ id, name })),
      }
    }),

    defineRoute('post', '/packs/{packId}/den-admissions', ({ body, path, token }) => {
      backend.getLeadingMember(token, path.packId)
      body.ids.forEach((id) => chat.denAccess.admissionIds.add(id))
      backend.publishPackChange(path.packId, 'channels')
    }),

    defineRoute('get', '/packs/{packId}/contacts', ({ path, token }) =>
      listContacts(token, path.packId),
    ),

    defineRoute('post', '/packs/{packId}/direct-channels', ({ body, path: { packId }, token }) => {
      if (!listContacts(token, packId).some(({ id }) => id === body.userId)) {
        rejectRequest(403, 'recipient_not_allowed')
      }
      const userIds = [backend.getUser(token).id, body.userId].sort()
      const channelId = createNamedUuid(userIds.join(), packId)
      chat.addChannelIfMissing({ id: channelId, kind: 'direct', packId, userIds })
      return { channelId, packId }
    }),

    defineRoute('put', '/channels/{channelId}/notification-level', ({ body, path, token }) => {
      chat
        .getChannel(token, path.channelId)
        .notificationLevels.set(backend.getUser(token), body.level)
    }),

    defineRoute('put', '/blocked-users/{userId}', ({ path, token }) => {
      chat.blocks.add(`${backend.getAdult(token).id}/${path.userId}`)
      const channels = chat.listChannels(token).filter(({ kind }) => kind !== 'announcements')
      for (const { messages, packId } of channels) {
        for (const { id } of messages.filter(({ sender }) => sender?.id === path.userId)) {
          withdrawMemberNotifications(backend, backend.getMember(token, packId), id)
        }
      }
    }),

    defineRoute('delete', '/blocked-users/{userId}', ({ path, token }) => {
      chat.blocks.delete(`${backend.getAdult(token).id}/${path.userId}`)
    }),
  ]
}
