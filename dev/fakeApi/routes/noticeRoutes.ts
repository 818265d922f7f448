import type { HouseholdReadPosition, ToldMark } from '../../../src/generated/api'
import type { FakeChat } from '../chat/FakeChat'
import { defineRoute, type Route } from '../defineRoute'
import type { FakeBackend } from '../FakeBackend'
import { listFakeNotices } from '../fakeNotices'
import { getFakeNotifications } from '../fakeNotifications'

export function createNoticeRoutes(backend: FakeBackend, chat: FakeChat): Route[] {
  const marksByPackId = new Map<string, ToldMark[]>()

  function listReadPositions(packId: string): HouseholdReadPosition[] {
    const channel = [...chat.channels.values()].find(
      (candidate) => candidate.packId === packId && candidate.kind === 'announcements',
    )
    return backend.listMembers(packId).flatMap(({ householdId, user }) => {
      const sequence = channel?.readSequences.get(user)
      return sequence === undefined ? [] : [{ householdId, sequence }]
    })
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
      readPositions: listReadPositions(packId),
      marks: marksByPackId.get(packId) ?? [],
    })),

    defineRoute('post', '/packs/{packId}/notices/receipts', ({ body, path, token }) => {
      const member = backend.getMember(token, path.packId)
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
