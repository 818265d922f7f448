import { MESSAGE_PAGE_SIZE } from '../../../src/domain/limits'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, rejectRequest } from '../FakeBackend'
import { getFakeNotifications, withdrawFakeNotifications } from '../fakeNotifications'
import type { FakeChat } from './FakeChat'

export function createMessageRoutes(backend: FakeBackend, chat: FakeChat): Route[] {
  return [
    defineRoute('post', '/messages', ({ body, token }) => chat.sendMessage(token, body)),

    defineRoute('get', '/channels/{channelId}/messages', ({ path, query, token }) => {
      const { before = Infinity, since = Infinity } = query
      const { messages, revision } = chat.getChannel(token, path.channelId)
      const changes = messages.filter((message) => message.revision > since)
      const isDelta = since <= revision && changes.length <= MESSAGE_PAGE_SIZE
      const page = messages.filter(({ sequence }) => sequence < before).slice(-MESSAGE_PAGE_SIZE)
      return { messages: isDelta ? changes : page, revision, isDelta }
    }),

    defineRoute('put', '/channels/{channelId}/read', ({ body, path, token }) => {
      const user = backend.getUser(token)
      const { packId, readSequences } = chat.getChannel(token, path.channelId)
      readSequences.set(user, Math.max(body.sequence, readSequences.get(user) ?? 0))
      for (const notification of getFakeNotifications(backend.getMember(token, packId))) {
        if (notification.targetId === path.channelId && !notification.isRead) {
          notification.isRead = true
          backend.publishEvent([user], { event: 'notification:update', payload: {} })
        }
      }
    }),

    defineRoute('delete', '/messages/{messageId}', ({ path, token }) => {
      const message = chat.getMessage(token, path.messageId)
      const channel = chat.getChannel(token, message.channelId)
      if (message.sender && message.sender.id !== backend.getUser(token).id) {
        if (channel.kind === 'direct') {
          rejectRequest(403, 'sender_required')
        }
        backend.getLeadingMember(token, channel.packId)
      }
      channel.revision += 1
      Object.assign(message, { sender: null, body: '', eventId: null, revision: channel.revision })
      chat.pinnedMessageIds.delete(message.id)
      chat.pollsByMessageId.delete(message.id)
      backend.publishPackChange(channel.packId, 'notice_board')
      chat.publishUpdate(channel)
      withdrawFakeNotifications(backend, channel.packId, message.id)
    }),

    // The fake has no moderators, so it only checks access.
    defineRoute('put', '/messages/{messageId}/report', ({ path, token }) => {
      chat.getMessage(token, path.messageId)
    }),
  ]
}
