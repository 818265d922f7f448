import { v4 as createUuid } from 'uuid'

import { type HouseholdKey, saveUnregisteredHousehold } from '../../src/api/households'
import { listMembers } from '../../src/api/members'
import type {
  HouseholdInputRequest,
  HouseholdProfile,
  RespondingHousehold,
} from '../../src/generated/api'
import { buildHouseholdDens } from './dens'
import type { TestMember } from './TestApi'

/** `dens` has the den name of each scout. */
type HouseholdDetails = Partial<Omit<HouseholdInputRequest, 'dens'>> & { dens?: readonly string[] }

/** Adds a family without the app to the pack of `leader`. */
export async function createUnregisteredHousehold(
  leader: TestMember,
  { dens = [], ...details }: HouseholdDetails = {},
): Promise<HouseholdKey & HouseholdProfile> {
  const key = { householdId: createUuid(), packId: leader.packId }
  const profile = await saveUnregisteredHousehold(leader.http, key, {
    name: 'Rosa Ibarra',
    language: 'en',
    phoneNumber: '',
    dens: buildHouseholdDens(dens, leader.membership.pack),
    ...details,
  })
  return { ...key, ...profile }
}

export async function fetchHouseholdId(leader: TestMember, member: TestMember): Promise<string> {
  const members = await listMembers(leader.http, leader.packId)
  return members.find(({ id }) => id === member.membership.id)!.householdId
}

export function buildHousehold(values: Partial<RespondingHousehold> = {}): RespondingHousehold {
  return {
    id: createUuid(),
    dens: [],
    memberNames: ['Jordan Tate'],
    mergedIds: [],
    profile: null,
    ...values,
  }
}
