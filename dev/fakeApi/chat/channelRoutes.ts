import { v5 as createNamedUuid } from 'uuid'

import { groupBy, sortBy } from '../../../src/domain/collections'
import { listHouseholdDenIds } from '../../../src/domain/dens/householdDens'
import type { Channel, ChatUser, Contact } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, refuseRequest } from '../FakeBackend'
import { type FakeChannel, type FakeChat, serializeChatUser } from './FakeChat'

const GROUP_PATH = '/packs/{packId}/groups/{channelId}'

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
      isMuted: channel.muteSettings.get(member.user) ?? false,
      peer: listUsers().find((user) => user.id === peerId) ?? null,
      postingRestriction: chat.getPostingRestriction(channel, member),
    }
  }

  function listFamilyReadSequences(channel: FakeChannel, member: FakeMember): number[] {
    const households = groupBy(chat.listMembers(channel), ({ householdId }) => householdId)
    households.delete(member.householdId)
    const sequences = [...households.values()].map((adults) =>
      Math.max(...adults.map(({ user }) => channel.readSequences.get(user) ?? 0)),
    )
    return sortBy(sequences, Number)
  }

  return [
    defineRoute('get', '/packs/{packId}/chat', ({ path: { packId }, token }) => {
      const member = backend.getMember(token, packId)
      const announcements = chat.addChannelIfMissing({
        id: createNamedUuid('announcements', packId),
        kind: 'announcements',
        packId,
        userIds: [],
      })
      return {
        channels: chat
          .listChannels(token)
          .filter((channel) => channel.packId === packId)
          .map((channel) => serializeChannel(channel, member)),
        blockedUsers: listUsers().filter(({ id }) => chat.blocks.has(`${member.user.id}/${id}`)),
        familyReadSequences:
          member.role === 'parent' ? [] : listFamilyReadSequences(announcements, member),
      }
    }),

    defineRoute('get', '/packs/{packId}/contacts', ({ path, token }) =>
      listContacts(token, path.packId),
    ),

    defineRoute('post', '/packs/{packId}/direct-channels', ({ body, path: { packId }, token }) => {
      if (!listContacts(token, packId).some(({ id }) => id === body.userId)) {
        refuseRequest(403, 'recipient_not_allowed')
      }
      const userIds = [backend.getUser(token).id, body.userId].sort()
      const channelId = createNamedUuid(userIds.join(), packId)
      chat.addChannelIfMissing({ id: channelId, kind: 'direct', packId, userIds })
      return { channelId, packId }
    }),

    defineRoute('put', GROUP_PATH, ({ body, path, token }) => {
      const userIds = [backend.getLeadingMember(token, path.packId).user.id, ...body.userIds]
      chat.addChannelIfMissing({ id: path.channelId, kind: 'group', packId: path.packId, userIds })
      const channel = chat.getChannel(token, path.channelId)
      chat.publishUpdate({ ...channel, userIds: [...channel.userIds, ...userIds] })
      Object.assign(channel, { name: body.name.trim(), userIds })
      return path
    }),

    defineRoute('delete', GROUP_PATH, ({ path, token }) => {
      backend.getLeadingMember(token, path.packId)
      chat.publishUpdate(chat.getChannel(token, path.channelId))
      chat.channels.delete(path.channelId)
    }),

    defineRoute('get', `${GROUP_PATH}/members`, ({ path, token }) =>
      serializeContacts(
        backend.getMember(token, path.packId),
        chat.listMembers(chat.getChannel(token, path.channelId)),
      ),
    ),

    defineRoute('post', `${GROUP_PATH}/leave`, ({ path, token }) => {
      const member = backend.getMember(token, path.packId)
      const channel = chat.getChannel(token, path.channelId)
      const leaders = chat.listMembers(channel).filter(({ role }) => role !== 'parent')
      if (leaders.length === 1 && leaders.includes(member)) {
        refuseRequest(409, 'last_group_leader')
      }
      chat.publishUpdate(channel)
      channel.userIds = channel.userIds.filter((id) => id !== member.user.id)
    }),

    defineRoute('put', '/channels/{channelId}/mute', ({ body, path, token }) => {
      chat.getChannel(token, path.channelId).muteSettings.set(backend.getUser(token), body.isMuted)
    }),

    defineRoute('put', '/blocked-users/{userId}', ({ path, token }) => {
      chat.blocks.add(`${backend.getAdult(token).id}/${path.userId}`)
    }),

    defineRoute('delete', '/blocked-users/{userId}', ({ path, token }) => {
      chat.blocks.delete(`${backend.getAdult(token).id}/${path.userId}`)
    }),
  ]
}

function serializeContacts(caller: FakeMember, members: FakeMember[]): Contact[] {
  const contacts = members.map(({ dens, ledDenIds, role, title, user }) => ({
    ...serializeChatUser(user),
    role,
    title,
    ledDenIds,
    denIds: caller.role === 'parent' ? [] : listHouseholdDenIds(dens),
  }))
  return sortBy(contacts, ({ displayName }) => displayName)
}
