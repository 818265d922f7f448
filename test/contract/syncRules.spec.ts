import { v4 as createUuid } from 'uuid'

import {
  buildAwardItem,
  buildBlock,
  buildEvent,
  buildMeeting,
  buildScout,
} from '../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { pullChanges, pushChanges } from '../../src/api/sync'
import { buildRecord } from '../../src/domain/records/buildRecord'
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type Change,
} from '../../src/domain/records/changes'
import { addBaseRevisions } from '../../src/domain/sync/replica'
import { expect, test } from './fixtures'

/** Each push simulates a phone that last pulled when the pack had only these records. */
async function createPack(api: TestApi) {
  const leader = await api.createLeader()
  const event = buildEvent({ start: '2100-01-10T15:00:00.000Z', end: '2100-01-10T18:00:00.000Z' })
  const times = { depart: event.start, return: event.end }
  const campout = buildRecord('campout', {
    id: event.id,
    eventId: event.id,
    ...times,
    drivers: ['Ana', 'Bo'],
  })
  const meeting = buildMeeting()
  const block = buildBlock({ meetingId: meeting.id })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('campout', campout),
    buildCreate('meeting', meeting),
    buildCreate('block', block),
  ])
  const pullPage = () => pullChanges(leader.http, leader.packId, 0)
  const { revision } = await pullPage()

  async function pushBatch(...changes: Change[]) {
    const batch = { batchId: createUuid(), changes: addBaseRevisions(changes, revision) }
    return (await pushChanges(leader.http, leader.packId, batch)).rejections
  }

  return { block, campout, event, meeting, pullPage, pushBatch }
}

test.describe('an update', () => {
  test('conflicts only in the field that another phone changed', async ({ api }) => {
    const { block, pullPage, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('block', block, { title: 'First' }))

    const rejections = await pushBatch(buildUpdate('block', block, { title: 'Second', minutes: 5 }))

    expect(rejections).toMatchObject([{ reason: 'field_conflict', fieldNames: ['title'] }])
    expect((await pullPage()).records.block).toMatchObject([{ title: 'First', minutes: 5 }])
  })

  test('to the stored value does not conflict', async ({ api }) => {
    const { block, pushBatch } = await createPack(api)
    const change = buildUpdate('block', block, { title: 'Same' })
    await pushBatch(change)

    expect(await pushBatch(change)).toEqual([])
  })

  test('with no base value overwrites', async ({ api }) => {
    const { block, pullPage, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('block', block, { title: 'First' }))

    await pushBatch({ ...buildUpdate('block', block, { title: 'Second' }), baseValues: {} })

    expect((await pullPage()).records.block).toMatchObject([{ title: 'Second' }])
  })

  test('conflicts with a change to another field of its group', async ({ api }) => {
    const { event, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('event', event, { start: '2100-01-10T16:00:00.000Z' }))

    const rejections = await pushBatch(
      buildUpdate('event', event, { end: '2100-01-10T19:00:00.000Z' }),
    )

    expect(rejections).toMatchObject([{ fieldNames: ['start', 'end', 'isAllDay'] }])
  })

  test('applies its additions and removals to a set', async ({ api }) => {
    const { campout, pullPage, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('campout', campout, { drivers: ['Bo', 'Cy'] }))

    await pushBatch(buildUpdate('campout', campout, { drivers: ['Ana', 'Di'] }))

    expect((await pullPage()).records.campout).toMatchObject([{ drivers: ['Cy', 'Di'] }])
  })

  test('of an order takes precedence over an earlier one', async ({ api }) => {
    const { block, pullPage, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('block', block, { order: 1 }))

    await pushBatch(buildUpdate('block', block, { order: 2 }))

    expect((await pullPage()).records.block).toMatchObject([{ order: 2 }])
  })
})

test.describe('a delete', () => {
  test('conflicts with an unseen change to a descendant', async ({ api }) => {
    const { block, meeting, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('block', block, { minutes: 5 }))

    expect(await pushBatch(buildDelete('meeting', meeting))).toMatchObject([
      { reason: 'delete_conflict' },
    ])
  })

  test('conflicts with an unseen new descendant', async ({ api }) => {
    const { meeting, pushBatch } = await createPack(api)
    await pushBatch(buildCreate('block', buildBlock({ meetingId: meeting.id })))

    expect(await pushBatch(buildDelete('meeting', meeting))).toMatchObject([
      { reason: 'delete_conflict' },
    ])
  })

  test('conflicts with a descendant that a conflicting delete hid', async ({ api }) => {
    const { block, meeting, pullPage, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('block', block, { notes: 'Unseen' }))
    const { revision: baseRevision } = await pullPage()

    await pushBatch(buildDelete('block', block), {
      ...buildDelete('meeting', meeting),
      baseRevision,
    })

    expect((await pullPage()).records.block).toMatchObject([{ notes: 'Unseen' }])
  })

  test('does not conflict with the changes of its own batch', async ({ api }) => {
    const { block, meeting, pushBatch } = await createPack(api)

    const rejections = await pushBatch(
      buildUpdate('block', block, { minutes: 5 }),
      buildCreate('block', buildBlock({ meetingId: meeting.id })),
      buildDelete('meeting', meeting),
    )

    expect(rejections).toEqual([])
  })

  test('conflicts with an unseen change to a record that its own batch updated', async ({
    api,
  }) => {
    const { block, pushBatch } = await createPack(api)
    await pushBatch(buildUpdate('block', block, { notes: 'Unseen' }))

    const rejections = await pushBatch(
      buildUpdate('block', block, { minutes: 5 }),
      buildDelete('block', block),
    )

    expect(rejections).toMatchObject([{ index: 1, reason: 'delete_conflict' }])
  })
})

test.describe('a create', () => {
  test('with an id whose delete is unseen conflicts', async ({ api }) => {
    const { block, pushBatch } = await createPack(api)
    await pushBatch(buildDelete('block', block))

    expect(await pushBatch(buildCreate('block', block))).toMatchObject([
      { reason: 'record_deleted' },
    ])
  })

  test('with an id whose delete was pulled restores the record', async ({ api }) => {
    const { block, pullPage, pushBatch } = await createPack(api)
    await pushBatch(buildDelete('block', block))

    await pushBatch({ ...buildCreate('block', block), baseRevision: (await pullPage()).revision })

    expect((await pullPage()).records.block).toEqual([block])
  })

  test('with an existing id and equal values does not conflict', async ({ api }) => {
    const { block, pushBatch } = await createPack(api)

    expect(await pushBatch(buildCreate('block', block))).toEqual([])
  })

  test('with an existing id and different text conflicts', async ({ api }) => {
    const { block, pushBatch } = await createPack(api)

    const rejections = await pushBatch(buildCreate('block', { ...block, title: 'Other' }))

    expect(rejections).toMatchObject([{ reason: 'field_conflict', fieldNames: ['title'] }])
  })

  test('of an existing award marks it given and keeps its meeting', async ({ api }) => {
    const { meeting, pullPage, pushBatch } = await createPack(api)
    const [scout, otherMeeting] = [buildScout(), buildMeeting()]
    const award = buildAwardItem({ meetingId: meeting.id, scoutId: scout.id })
    await pushBatch(buildCreate('scout', scout), buildCreate('awardItem', award))

    await pushBatch(
      buildCreate('meeting', otherMeeting),
      buildCreate('awardItem', { ...award, given: true, meetingId: otherMeeting.id }),
    )
    await pushBatch(buildCreate('awardItem', award))

    expect((await pullPage()).records.awardItem).toEqual([{ ...award, given: true }])
  })
})
