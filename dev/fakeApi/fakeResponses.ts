import type { FamilySheet, HouseholdRsvp, SignupSheet } from '../../src/generated/api'
import type { FakeMember, FakePack } from './FakeBackend'

type FakeResponses = {
  claims: { id: string; member: FakeMember; sheetId: string }[]
  /** In the order of their last answer. */
  rsvps: HouseholdRsvp[]
}

const responsesByPack = new WeakMap<FakePack, FakeResponses>()

export function getFakeResponses(pack: FakePack): FakeResponses {
  const responses = responsesByPack.get(pack) ?? { claims: [], rsvps: [] }
  responsesByPack.set(pack, responses)
  return responses
}

export function serializeSheet(sheet: SignupSheet, reader: FakeMember): FamilySheet {
  const claims = getFakeResponses(reader.pack).claims.filter(({ sheetId }) => sheetId === sheet.id)
  const hasOwnClaim = claims.some(({ member }) => member === reader)
  return { ...sheet, claimCount: claims.length, hasOwnClaim }
}
