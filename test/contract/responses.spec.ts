import { v4 as createUuid } from 'uuid'

import { buildRsvpValues, createEventWithSheet } from '../../dev/seeding/responses'
import { pushRecords, type TestApi, type TestMember } from '../../dev/seeding/TestApi'
import { getFeed } from '../../src/api/feed'
import {
  claimSpot,
  getPackResponses,
  releaseClaim,
  releaseOwnClaim,
  saveHouseholdRsvp,
  saveOwnRsvp,
  writeInHelper,
} from '../../src/api/responses'
import { buildUpdate } from '../../src/domain/records/changes'
import { expect, test } from './fixtures'

const RSVP_VALUES = buildRsvpValues()

/** Creates a leader, a parent, and an event whose sheet has one spot. */
async function setUpPack(api: TestApi, canceledAt: string | null = null) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  return { leader, parent, ...(await createEventWithSheet(leader, 1, { canceledAt })) }
}

async function readResponses({ http, packId }: TestMember) {
  return (await getPackResponses(http, packId))!.responses
}

async function readFeed({ http, packId }: TestMember) {
  return (await getFeed(http, packId))!.feed
}

test("a leader reads a household's latest answer, with its names", async ({ api }) => {
  const { event, leader, parent } = await setUpPack(api)
  await saveOwnRsvp(parent.http, event.id, buildRsvpValues({ answer: 'maybe' }))
  const rsvp = await saveOwnRsvp(parent.http, event.id, RSVP_VALUES)

  const { households, rsvps } = await readResponses(leader)

  expect(rsvps).toEqual([{ ...RSVP_VALUES, eventId: event.id, householdId: rsvp.householdId }])
  expect(households).toContainEqual({
    id: rsvp.householdId,
    memberNames: ['Jordan Tate'],
    profile: null,
    dens: null,
    mergedIds: [],
  })
})

test("a leader's answer for a household appears in that household's feed", async ({ api }) => {
  const { event, leader, parent } = await setUpPack(api)
  const [, household] = (await readResponses(leader)).households

  await saveHouseholdRsvp(leader.http, event.id, household!.id, RSVP_VALUES)

  expect((await readFeed(parent)).rsvps).toEqual([{ ...RSVP_VALUES, eventId: event.id }])
})

test("a parent's feed has claim counts, and nothing else about other families", async ({ api }) => {
  const { event, leader, parent, sheet } = await setUpPack(api)
  await saveOwnRsvp(leader.http, event.id, RSVP_VALUES)
  await claimSpot(leader.http, sheet.id)

  const { rsvps, sheets } = await readFeed(parent)

  expect(rsvps).toEqual([])
  expect(sheets).toEqual([
    { ...sheet, claimCount: 1, contributions: [], hasOwnClaim: false, ownContribution: '' },
  ])
})

test('a parent cannot read who answered', async ({ api }) => {
  const { parent } = await setUpPack(api)

  await expect(readResponses(parent)).rejects.toMatchObject({ status: 403 })
})

test('a parent cannot answer for another household', async ({ api }) => {
  const { event, leader, parent } = await setUpPack(api)
  const { ownHouseholdId } = await readResponses(leader)

  const request = saveHouseholdRsvp(parent.http, event.id, ownHouseholdId, RSVP_VALUES)

  await expect(request).rejects.toMatchObject({ status: 403 })
})

test('a full sheet responds with 409', async ({ api }) => {
  const { leader, parent, sheet } = await setUpPack(api)
  await claimSpot(leader.http, sheet.id)

  const request = claimSpot(parent.http, sheet.id)

  await expect(request).rejects.toMatchObject({ code: 'sheet_full', status: 409 })
})

test('repeating a claim on the last spot succeeds', async ({ api }) => {
  const { parent, sheet } = await setUpPack(api)
  await claimSpot(parent.http, sheet.id)

  expect(await claimSpot(parent.http, sheet.id)).toMatchObject({ claimCount: 1, hasOwnClaim: true })
})

test('a claim lists its contribution', async ({ api }) => {
  const { leader, parent, sheet } = await setUpPack(api)
  await pushRecords(leader, [buildUpdate('signupSheet', sheet, { asksContribution: true })])

  expect(await claimSpot(parent.http, sheet.id, 'Chili')).toMatchObject({
    contributions: ['Chili'],
    ownContribution: 'Chili',
  })
})

test('a repeated write-in takes one spot', async ({ api }) => {
  const { leader, sheet } = await setUpPack(api)
  const input = { id: createUuid(), helperName: 'Grandpa Joe' }

  await writeInHelper(leader.http, sheet.id, input)
  await writeInHelper(leader.http, sheet.id, input)

  expect((await readResponses(leader)).claims).toMatchObject([
    { displayName: 'Grandpa Joe', isWriteIn: true },
  ])
})

test('releasing a claim frees its spot', async ({ api }) => {
  const { parent, sheet } = await setUpPack(api)
  await claimSpot(parent.http, sheet.id)

  expect(await releaseOwnClaim(parent.http, sheet.id)).toMatchObject({ claimCount: 0 })
})

test("a parent cannot release another member's claim", async ({ api }) => {
  const { leader, parent, sheet } = await setUpPack(api)
  await claimSpot(leader.http, sheet.id)
  const [claim] = (await readResponses(leader)).claims

  await expect(releaseClaim(parent.http, claim!.id)).rejects.toMatchObject({ status: 403 })
})

test('an event without a question stores no answer to one', async ({ api }) => {
  const { event, parent } = await setUpPack(api)

  const rsvp = await saveOwnRsvp(
    parent.http,
    event.id,
    buildRsvpValues({ questionAnswer: 'Cheese' }),
  )

  expect(rsvp).toMatchObject({ answer: 'yes', questionAnswer: '' })
})

test('a canceled event takes no RSVP and no claim', async ({ api }) => {
  const { event, parent, sheet } = await setUpPack(api, new Date().toISOString())
  const expectedError = { code: 'event_canceled', status: 409 }

  await expect(saveOwnRsvp(parent.http, event.id, RSVP_VALUES)).rejects.toMatchObject(expectedError)
  await expect(claimSpot(parent.http, sheet.id)).rejects.toMatchObject(expectedError)
})

test("another pack's leader gets 404 for an event and a sheet", async ({ api }) => {
  const { event, sheet } = await setUpPack(api)
  const { http } = await api.createLeader()

  await expect(saveOwnRsvp(http, event.id, RSVP_VALUES)).rejects.toMatchObject({ status: 404 })
  await expect(claimSpot(http, sheet.id)).rejects.toMatchObject({ status: 404 })
})
