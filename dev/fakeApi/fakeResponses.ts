import type { FamilySheet, HouseholdRsvp, NamedClaim, SignupSheet } from '../../src/generated/api'
import type { FakeBackend, FakeMember, FakePack } from './FakeBackend'

/** Has exactly one of `member`, `householdId` and `helperName`. */
export type FakeClaim = {
  id: string
  sheetId: string
  contribution?: string
  helperName?: string
  householdId?: string
  member?: FakeMember
}

type FakeResponses = {
  claims: FakeClaim[]
  /** In the order of their last answer. */
  rsvps: HouseholdRsvp[]
}

const responsesByPack = new WeakMap<FakePack, FakeResponses>()

export function getFakeResponses(pack: FakePack): FakeResponses {
  const responses = responsesByPack.get(pack) ?? { claims: [], rsvps: [] }
  responsesByPack.set(pack, responses)
  return responses
}

export function deleteClaims(pack: FakePack, isMatch: (claim: FakeClaim) => boolean): void {
  const responses = getFakeResponses(pack)
  responses.claims = responses.claims.filter((claim) => !isMatch(claim))
}

/** Gives `member` the spots that its household held while it was unregistered. */
export function transferHouseholdClaims(member: FakeMember): void {
  getFakeResponses(member.pack)
    .claims.filter(({ householdId }) => householdId === member.householdId)
    .forEach((claim) => Object.assign(claim, { householdId: undefined, member }))
}

export function serializeSheet(sheet: SignupSheet, reader: FakeMember): FamilySheet {
  const claims = getFakeResponses(reader.pack).claims.filter(({ sheetId }) => sheetId === sheet.id)
  const listedClaims = sheet.asksContribution ? claims : []
  return {
    ...sheet,
    claimCount: claims.length,
    hasOwnClaim: claims.some(({ member }) => member === reader),
    contributions: listedClaims.flatMap(({ contribution }) => contribution || []),
    ownContribution: listedClaims.find(({ member }) => member === reader)?.contribution ?? '',
  }
}

export function serializeClaim(backend: FakeBackend, claim: FakeClaim): NamedClaim {
  const { contribution = '', helperName = '', householdId = null, id, member, sheetId } = claim
  const household = householdId ? backend.unregisteredHouseholds.get(householdId) : undefined
  const displayName = member?.user.displayName ?? household?.profile.name ?? helperName
  return { id, sheetId, displayName, contribution, householdId, isWriteIn: !member }
}
