import { sortBy } from '../../../src/domain/collections'
import { listHouseholdDenIds } from '../../../src/domain/dens/householdDens'
import type { Contact } from '../../../src/generated/api'
import type { FakeMember } from '../FakeBackend'
import { serializeChatUser } from './FakeChat'

export function serializeContacts(caller: FakeMember, members: FakeMember[]): Contact[] {
  const contacts = members.map(({ dens, ledDenIds, role, title, user }) => ({
    ...serializeChatUser(user),
    role,
    title,
    ledDenIds,
    denIds: caller.role === 'parent' ? [] : listHouseholdDenIds(dens),
  }))
  return sortBy(contacts, ({ displayName }) => displayName)
}
