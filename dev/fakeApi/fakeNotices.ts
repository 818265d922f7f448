import { v4 as createUuid } from 'uuid'

import { buildChangeKey } from '../../src/domain/notices/noticeIds'
import { getRecord, listRecords } from '../../src/domain/records/tables'
import type { Event, FamilyNotice, NoticeKind } from '../../src/generated/api'
import { type FakeBackend, type FakeMember, type FakePack, getCurrentTables } from './FakeBackend'

type FakeNotice = { event: Event; notice: FamilyNotice; readers: Set<FakeMember> }

const noticesByPack = new WeakMap<FakePack, Map<string, FakeNotice>>()

export function listFakeNotices(pack: FakePack): FakeNotice[] {
  const notices = [...(noticesByPack.get(pack)?.values() ?? [])]
  return notices.filter(({ event }) => getRecord(getCurrentTables(pack), 'event', event.id))
}

/** Replaces the notices of the last push. Unlike the server, it ignores ends and plans. */
export function replaceFakeNotices(backend: FakeBackend, sender: FakeMember): void {
  const { pack } = sender
  const notices = noticesByPack.get(pack) ?? new Map<string, FakeNotice>()
  noticesByPack.set(pack, notices)
  for (const event of listRecords(getCurrentTables(pack), 'event')) {
    const previous = getRecord(pack.history.at(-2) ?? {}, 'event', event.id) ?? event
    if (buildChangeKey(event.id, previous) !== buildChangeKey(event.id, event)) {
      const createdAt = new Date().toISOString()
      const notice = {
        id: createUuid(),
        eventId: event.id,
        kind: getNoticeKind(previous, event),
        createdAt,
      }
      notices.set(event.id, { event, notice, readers: new Set([sender]) })
      backend.publishPackChange(pack.profile.id, 'notices')
    }
  }
}

function getNoticeKind(previous: Event, event: Event): NoticeKind {
  if (event.canceledAt || previous.canceledAt) {
    return event.canceledAt ? 'canceled' : 'restored'
  }
  if (event.start === previous.start) {
    return 'new_location'
  }
  return event.location === previous.location ? 'new_time' : 'new_time_and_location'
}
