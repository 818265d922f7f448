import { v4 as createUuid } from 'uuid'

import { getRecord, listRecords } from '../../../src/domain/records/tables'
import type { RecordOf } from '../../../src/domain/records/types'
import { findRsvpError, pickRsvpValues, upsertRsvp } from '../../../src/domain/responses/rsvp'
import type {
  HouseholdRsvp,
  PackResponses,
  RecordType,
  RsvpInputRequest,
  SignupSheet,
} from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import {
  type FakeBackend,
  type FakeMember,
  type FakePack,
  getCurrentTables,
  rejectRequest,
} from '../FakeBackend'
import { isEventForHousehold } from '../fakeDens'
import { serializeHouseholds } from '../fakeHouseholds'
import {
  deleteClaims,
  type FakeClaim,
  getFakeResponses,
  serializeClaim,
  serializeSheet,
} from '../fakeResponses'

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
      rejectRequest(400, 'invalid')
    }
    checkEventIsOpen(pack, key.eventId)
    const question = getRecord(getCurrentTables(pack), 'event', key.eventId)?.question
    const rsvp = { ...key, ...values, questionAnswer: question ? values.questionAnswer : '' }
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
  /** Updates the claim for which `isMatch` is true, or else takes a spot. */
  function saveClaim(
    { member, record: sheet }: { member: FakeMember; record: SignupSheet },
    values: Partial<FakeClaim>,
    isMatch: (claim: FakeClaim) => boolean,
  ): void {
    const { claims } = getFakeResponses(member.pack)
    const sheetClaims = claims.filter(({ sheetId }) => sheetId === sheet.id)
    const storedClaim = sheetClaims.find(isMatch)
    if (storedClaim) {
      Object.assign(storedClaim, values)
    } else if (sheetClaims.length >= sheet.cap) {
      rejectRequest(409, 'sheet_full')
    } else {
      checkEventIsOpen(member.pack, sheet.eventId)
      claims.push({ id: createUuid(), sheetId: sheet.id, ...values })
    }
    backend.publishPackChange(member.pack.profile.id, 'feed')
  }

  function releaseClaims(pack: FakePack, isMatch: (claim: FakeClaim) => boolean): void {
    deleteClaims(pack, isMatch)
    backend.publishPackChange(pack.profile.id, 'feed')
  }

  return [
    defineRoute('post', '/sheets/{sheetId}/claim', ({ body, path: { sheetId }, token }) => {
      const { member, record } = getMemberRecord(backend, token, 'signupSheet', sheetId)
      saveClaim({ member, record }, { ...body, member }, (claim) => claim.member === member)
      return serializeSheet(record, member)
    }),

    defineRoute('post', '/sheets/{sheetId}/write-ins', ({ body, path: { sheetId }, token }) => {
      const { member, record } = getMemberRecord(backend, token, 'signupSheet', sheetId)
      backend.getLeadingMember(token, member.pack.profile.id)
      saveClaim({ member, record }, body, ({ householdId, id }) =>
        body.householdId ? householdId === body.householdId : id === body.id,
      )
    }),

    defineRoute('delete', '/sheets/{sheetId}/claim', ({ path: { sheetId }, token }) => {
      const { member, record } = getMemberRecord(backend, token, 'signupSheet', sheetId)
      releaseClaims(member.pack, (claim) => claim.member === member && claim.sheetId === sheetId)
      return serializeSheet(record, member)
    }),

    defineRoute('delete', '/claims/{claimId}', ({ path, token }) => {
      const isMatch = ({ id }: FakeClaim): boolean => id === path.claimId
      const pack =
        [...backend.packs].find((entry) => getFakeResponses(entry).claims.some(isMatch)) ??
        rejectRequest(404, 'not_found')
      backend.getLeadingMember(token, pack.profile.id)
      releaseClaims(pack, isMatch)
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
  return rejectRequest(404, 'not_found')
}

function checkEventIsOpen(pack: FakePack, eventId: string): void {
  if (getRecord(getCurrentTables(pack), 'event', eventId)?.canceledAt) {
    rejectRequest(409, 'event_canceled')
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
    claims: claims.map((claim) => serializeClaim(backend, claim)),
  }
}
