import { groupBy } from '../../../src/domain/collections'
import type { SeenAnnouncements, ToldMark } from '../../../src/generated/api'
import type { FakeChat } from '../chat/FakeChat'
import { defineRoute, type Route } from '../defineRoute'
import type { FakeBackend, FakeMember } from '../FakeBackend'
import { listFakeNotices } from '../fakeNotices'
import { getFakeNotifications } from '../fakeNotifications'

export function createNoticeRoutes(backend: FakeBackend, chat: FakeChat): Route[] {
  const marksByPackId = new Map<string, ToldMark[]>()
  const receiptIdsByMember = new Map<FakeMember, string[]>()

  function listSeenAnnouncements(packId: string): SeenAnnouncements[] {
    const messages = [...chat.channels.values()]
      .filter((channel) => channel.packId === packId && channel.kind === 'announcements')
      .flatMap((channel) => channel.messages)
    return [...groupBy(backend.listMembers(packId), ({ householdId }) => householdId)]
      .map(([householdId, adults]) => {
        const receiptIds = adults.flatMap((adult) => receiptIdsByMember.get(adult) ?? [])
        const seenMessages = messages.filter(({ id }) => receiptIds.includes(id))
        return { householdId, sequences: seenMessages.map(({ sequence }) => sequence) }
      })
      .filter(({ sequences }) => sequences.length > 0)
  }

  return [
    defineRoute('get', '/packs/{packId}/notices', ({ path: { packId }, token }) => ({
      eventNotices: listFakeNotices(backend.getLeadingMember(token, packId).pack).map(
        ({ event: { canceledAt, location, start }, notice, readers }) => ({
          ...notice,
          event: { canceledAt, location, start },
          seenHouseholdIds: [...new Set([...readers].map(({ householdId }) => householdId))],
        }),
      ),
      seenAnnouncements: listSeenAnnouncements(packId),
      marks: marksByPackId.get(packId) ?? [],
    })),

    defineRoute('post', '/packs/{packId}/notices/receipts', ({ body, path, token }) => {
      const member = backend.getMember(token, path.packId)
      receiptIdsByMember.set(member, [...(receiptIdsByMember.get(member) ?? []), ...body.ids])
      const notifications = getFakeNotifications(member).filter(({ id }) => body.ids.includes(id))
      for (const { notice, readers } of listFakeNotices(member.pack)) {
        const isStated = notifications.some(
          ({ createdAt, targetId }) => targetId === notice.eventId && createdAt >= notice.createdAt,
        )
        if (isStated || body.ids.includes(notice.id)) {
          readers.add(member)
        }
      }
      backend.publishPackChange(path.packId, 'notices')
    }),

    defineRoute(
      'put',
      '/packs/{packId}/households/{householdId}/told-marks',
      ({ body, path: { householdId, packId }, token }) => {
        const leaderName = backend.getLeadingMember(token, packId).user.displayName
        const otherMarks = (marksByPackId.get(packId) ?? []).filter(
          (mark) => mark.householdId !== householdId || !body.noticeIds.includes(mark.noticeId),
        )
        const marks = body.noticeIds.map((noticeId) => ({ householdId, leaderName, noticeId }))
        marksByPackId.set(packId, body.isTold ? [...otherMarks, ...marks] : otherMarks)
        backend.publishPackChange(packId, 'notices')
      },
    ),
  ]
}
