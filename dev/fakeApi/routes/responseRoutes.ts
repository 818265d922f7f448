import { v4 as createUuid } from 'uuid'

import { getRecord, listRecords } from '../../../src/domain/records/tables'
import type { RecordOf } from '../../../src/domain/records/types'
import { findRsvpError, pickRsvpValues, upsertRsvp } from '../../../src/domain/responses/rsvp'
import type {
  HouseholdRsvp,
  PackResponses,
  RecordType,
  RsvpInputRequest,
} from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import {
  type FakeBackend,
  type FakeMember,
  type FakePack,
  getCurrentTables,
  refuseRequest,
} from '../FakeBackend'
import { isEventForHousehold } from '../fakeDens'
import { serializeHouseholds } from '../fakeHouseholds'
import { getFakeResponses, serializeSheet } from '../fakeResponses'

export function createResponseRoutes(backend: FakeBackend): Route[] {
  return [
    ...createRsvpRoutes(backend),
    ...createClaimRoutes(backend),
    defineRoute('get', '/packs/{packId}/responses', ({ path, token }) =>
      serializeResponses(backend, backend.getLeadingMember(token, path.packId)),
    ),
  ]
}

function createRsvpRoutes(backend: FakeBackend): Route[] {
  function saveRsvp(
    pack: FakePack,
    key: Pick<HouseholdRsvp, 'eventId' | 'householdId'>,
    body: RsvpInputRequest,
  ): HouseholdRsvp {
    const values = pickRsvpValues({ questionAnswer: '', ...body })
    if (findRsvpError(values)) {
      refuseRequest(400, 'invalid')
    }
    checkEventIsOpen(pack, key.eventId)
    const rsvp = { ...key, ...values }
    const responses = getFakeResponses(pack)
    responses.rsvps = upsertRsvp(responses.rsvps, rsvp)
    backend.publishPackChange(pack.profile.id, 'feed')
    return rsvp
  }

  return [
    defineRoute('put', '/events/{eventId}/rsvp', ({ body, path, token }) => {
      const { member } = getMemberRecord(backend, token, 'event', path.eventId)
      return saveRsvp(member.pack, { ...path, householdId: member.householdId }, body)
    }),

    defineRoute('put', '/events/{eventId}/rsvps/{householdId}', ({ body, path, token }) => {
      const { member } = getMemberRecord(backend, token, 'event', path.eventId)
      return saveRsvp(backend.getLeadingMember(token, member.pack.profile.id).pack, path, body)
    }),
  ]
}

function createClaimRoutes(backend: FakeBackend): Route[] {
  function releaseSpot(claimant: FakeMember, sheetId: string): void {
    const responses = getFakeResponses(claimant.pack)
    responses.claims = responses.claims.filter(
      (claim) => claim.member !== claimant || claim.sheetId !== sheetId,
    )
    backend.publishPackChange(claimant.pack.profile.id, 'feed')
  }

  return [
    defineRoute('post', '/sheets/{sheetId}/claim', ({ path: { sheetId }, token }) => {
      const { member, record } = getMemberRecord(backend, token, 'signupSheet', sheetId)
      const { cap, claimCount, eventId, hasOwnClaim } = serializeSheet(record, member)
      if (!hasOwnClaim) {
        if (claimCount >= cap) {
          refuseRequest(409, 'sheet_full')
        }
        checkEventIsOpen(member.pack, eventId)
        getFakeResponses(member.pack).claims.push({ id: createUuid(), member, sheetId })
        backend.publishPackChange(member.pack.profile.id, 'feed')
      }
      return serializeSheet(record, member)
    }),

    defineRoute('delete', '/sheets/{sheetId}/claim', ({ path: { sheetId }, token }) => {
      const { member, record } = getMemberRecord(backend, token, 'signupSheet', sheetId)
      releaseSpot(member, sheetId)
      return serializeSheet(record, member)
    }),

    defineRoute('delete', '/claims/{claimId}', ({ path, token }) => {
      const claims = [...backend.packs].flatMap((pack) => getFakeResponses(pack).claims)
      const claim = claims.find(({ id }) => id === path.claimId) ?? refuseRequest(404, 'not_found')
      backend.getLeadingMember(token, claim.member.pack.profile.id)
      releaseSpot(claim.member, claim.sheetId)
    }),
  ]
}

/** Returns a record of any pack, with the caller's membership of that pack. */
function getMemberRecord<Type extends RecordType>(
  backend: FakeBackend,
  token: string,
  recordType: Type,
  id: string,
): { member: FakeMember; record: RecordOf<Type> } {
  for (const pack of backend.packs) {
    const record = getRecord(getCurrentTables(pack), recordType, id)
    if (record) {
      return { member: backend.getMember(token, pack.profile.id), record }
    }
  }
  return refuseRequest(404, 'not_found')
}

function checkEventIsOpen(pack: FakePack, eventId: string): void {
  if (getRecord(getCurrentTables(pack), 'event', eventId)?.canceledAt) {
    refuseRequest(409, 'event_canceled')
  }
}

function serializeResponses(backend: FakeBackend, reader: FakeMember): PackResponses {
  const packId = reader.pack.profile.id
  const candidates = [...backend.listMembers(packId), ...backend.listUnregisteredHouseholds(packId)]
  const { claims, rsvps } = getFakeResponses(reader.pack)
  const households = serializeHouseholds(backend, packId)
  return {
    historyStart: new Date(0).toISOString(),
    ownHouseholdId: reader.householdId,
    households,
    audiences: listRecords(getCurrentTables(reader.pack), 'event').map((event) => {
      const audience = candidates.filter((candidate) =>
        isEventForHousehold(backend, event, candidate),
      )
      return {
        eventIds: [event.id],
        householdIds: [...new Set(audience.map(({ householdId }) => householdId))],
      }
    }),
    rsvps: rsvps.filter(({ householdId }) => households.some(({ id }) => id === householdId)),
    claims: claims.map(({ id, member, sheetId }) => ({
      id,
      sheetId,
      displayName: member.user.displayName,
    })),
  }
}
