import { postAnnouncement } from '../../dev/seeding/chat'
import { fetchHouseholdId } from '../../dev/seeding/households'
import type { TestApi } from '../../dev/seeding/TestApi'
import { getFeed } from '../../src/api/feed'
import { getNotices, recordReceipts, setToldMarks } from '../../src/api/notices'
import { cancelEvent, pushEvent } from '../support/notifications'
import { expect, test } from './fixtures'

async function createCancellation(api: TestApi) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await cancelEvent(leader, await pushEvent(leader))
  const noticeId = (await getFeed(parent.http, parent.packId, undefined))!.feed.notices[0]!.id
  return {
    householdId: await fetchHouseholdId(leader, parent),
    leader,
    noticeId,
    packId: leader.packId,
    parent,
  }
}

test("a receipt for the feed's notice lists the household", async ({ api }) => {
  const { householdId, leader, noticeId, packId, parent } = await createCancellation(api)

  await recordReceipts(parent.http, packId, [noticeId])

  expect((await getNotices(leader.http, packId)).eventNotices).toMatchObject([
    { id: noticeId, kind: 'canceled', seenHouseholdIds: expect.arrayContaining([householdId]) },
  ])
})

test('a receipt for an announcement lists only its sequence', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await postAnnouncement(leader, 'Use door 4.')
  const { id, sequence } = await postAnnouncement(leader, 'Dues are due.')

  await recordReceipts(parent.http, parent.packId, [id])

  expect((await getNotices(leader.http, leader.packId)).seenAnnouncements).toEqual([
    { householdId: await fetchHouseholdId(leader, parent), sequences: [sequence] },
  ])
})

test('a mark names the leader', async ({ api }) => {
  const { householdId, leader, noticeId, packId } = await createCancellation(api)

  await setToldMarks(leader.http, { householdId, packId }, { isTold: true, noticeIds: [noticeId] })

  expect((await getNotices(leader.http, packId)).marks).toEqual([
    { householdId, leaderName: 'Maria Lopez', noticeId },
  ])
})
