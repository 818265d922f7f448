import { v4 as createUuid } from 'uuid'

import type { HouseholdKey } from '../../../src/api/households'
import { listHouseholdDenIds } from '../../../src/domain/dens/householdDens'
import type { HouseholdProfile } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeUnregisteredHousehold, rejectRequest } from '../FakeBackend'
import { ensureDens } from '../fakeDens'
import { mergeHousehold } from '../fakeHouseholds'
import { generateCode, serializeMember } from '../fakeMemberships'
import { deleteClaims } from '../fakeResponses'

/** The fake serves no web page, so a household's `pageUrl` resolves to nothing. */
export function createHouseholdRoutes(backend: FakeBackend): Route[] {
  function findHousehold(token: string, key: HouseholdKey): FakeUnregisteredHousehold | undefined {
    backend.getLeadingMember(token, key.packId)
    if (
      backend.listMembers(key.packId).some(({ householdId }) => householdId === key.householdId)
    ) {
      rejectRequest(409, 'household_registered')
    }
    return backend
      .listUnregisteredHouseholds(key.packId)
      .find(({ householdId }) => householdId === key.householdId)
  }

  function getHousehold(token: string, key: HouseholdKey): FakeUnregisteredHousehold {
    return findHousehold(token, key) ?? rejectRequest(404, 'not_found')
  }

  function saveHousehold(household: FakeUnregisteredHousehold): HouseholdProfile {
    backend.unregisteredHouseholds.set(household.householdId, household)
    backend.publishPackChange(household.pack.profile.id, 'members')
    return household.profile
  }

  function savePageUrl(
    household: FakeUnregisteredHousehold,
    pageUrl: string | null,
  ): HouseholdProfile {
    return saveHousehold({ ...household, profile: { ...household.profile, pageUrl } })
  }

  return [
    defineRoute('put', '/packs/{packId}/households/{householdId}', ({ body, path, token }) => {
      const { dens, ...details } = body
      const { pack } = backend.getLeadingMember(token, path.packId)
      const secrets = findHousehold(token, path)?.profile ?? {
        familyCode: generateCode(),
        pageUrl: generatePageUrl(),
      }
      ensureDens(backend, pack, listHouseholdDenIds(dens))
      return saveHousehold({
        householdId: path.householdId,
        pack,
        dens,
        profile: { ...secrets, ...details },
      })
    }),

    defineRoute('delete', '/packs/{packId}/households/{householdId}', ({ path, token }) => {
      const { householdId, pack } = getHousehold(token, path)
      backend.unregisteredHouseholds.delete(householdId)
      deleteClaims(pack, (claim) => claim.householdId === householdId)
      backend.publishPackChange(path.packId, 'feed')
    }),

    defineRoute('post', '/packs/{packId}/households/{householdId}/page', ({ path, token }) =>
      savePageUrl(getHousehold(token, path), generatePageUrl()),
    ),

    defineRoute('delete', '/packs/{packId}/households/{householdId}/page', ({ path, token }) =>
      savePageUrl(getHousehold(token, path), null),
    ),

    defineRoute(
      'put',
      '/packs/{packId}/households/{householdId}/member',
      ({ body, path, token }) => {
        const { householdId, profile } = getHousehold(token, path)
        const member =
          backend.listMembers(path.packId).find(({ id }) => id === body.memberId) ??
          rejectRequest(404, 'not_found')
        mergeHousehold(backend, member, { familyCode: profile.familyCode, householdId })
        return serializeMember(backend, member)
      },
    ),
  ]
}

function generatePageUrl(): string {
  return `https://denlight.invalid/families/${createUuid()}`
}
