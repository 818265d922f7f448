import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, rejectRequest } from '../FakeBackend'
import type { FakeChat } from './FakeChat'
import { serializeContacts } from './serializeContacts'

const GROUP_PATH = '/packs/{packId}/groups/{channelId}'

export function createGroupRoutes(backend: FakeBackend, chat: FakeChat): Route[] {
  return [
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

    defineRoute('patch', GROUP_PATH, ({ body, path, token }) => {
      backend.getLeadingMember(token, path.packId)
      const channel = chat.getChannel(token, path.channelId)
      const { addedUserIds = [], name = channel.name, removedUserIds = [] } = body
      channel.userIds.push(...addedUserIds)
      chat.publishUpdate(channel)
      channel.userIds = channel.userIds.filter((id) => !removedUserIds.includes(id))
      channel.name = name.trim()
    }),

    defineRoute('get', `${GROUP_PATH}/members`, ({ path, token }) => {
      const caller = backend.getMember(token, path.packId)
      const channel = chat.getChannel(token, path.channelId)
      return serializeContacts(
        caller,
        channel.denId && caller.role === 'parent'
          ? chat.denAccess.listLeaders(path.packId, channel.denId)
          : chat.listMembers(channel),
      )
    }),

    defineRoute('post', `${GROUP_PATH}/leave`, ({ path, token }) => {
      const member = backend.getMember(token, path.packId)
      const channel = chat.getChannel(token, path.channelId)
      const leaders = chat.listMembers(channel).filter(({ role }) => role !== 'parent')
      if (leaders.length === 1 && leaders.includes(member)) {
        rejectRequest(409, 'last_group_leader')
      }
      chat.publishUpdate(channel)
      channel.userIds = channel.userIds.filter((id) => id !== member.user.id)
    }),

    defineRoute('post', `${GROUP_PATH}/takeover`, ({ path, token }) => {
      const { user } = backend.getLeadingMember(token, path.packId)
      const channel = chat.channels.get(path.channelId) ?? rejectRequest(404, 'not_found')
      if (!chat.isLeaderlessGroup(channel) && !channel.userIds.includes(user.id)) {
        rejectRequest(409, 'group_has_leader')
      }
      channel.userIds.push(user.id)
      backend.publishPackChange(path.packId, 'channels')
    }),
  ]
}
