import { describeDen } from '../../../src/domain/dens/denDirectory'
import { listHouseholdDenIds } from '../../../src/domain/dens/householdDens'
import type { Channel, PendingAdmission } from '../../../src/generated/api'
import type { FakeBackend, FakeMember, FakePack } from '../FakeBackend'
import { getPackDate, listFakeDens } from '../fakeDens'
import { serializeHouseholds } from '../fakeHouseholds'

/** Derives who is in a den's channel. Unlike the server, it moves no admission in a merge. */
export class FakeDenAccess {
  /** Each entry is "<household id>/<den id>". */
  readonly admissionIds = new Set<string>()
  private readonly backend: FakeBackend

  constructor(backend: FakeBackend) {
    this.backend = backend
  }

  listLeaders(packId: string, denId: string): FakeMember[] {
    const packLeaders = this.backend.listMembers(packId).filter(({ role }) => role !== 'parent')
    const assignedLeaders = packLeaders.filter(({ ledDenIds }) => ledDenIds.includes(denId))
    return assignedLeaders.length > 0 ? assignedLeaders : packLeaders
  }

  listMembers(packId: string, denId: string): FakeMember[] {
    const admittedMembers = this.backend
      .listMembers(packId)
      .filter(({ dens }) => listHouseholdDenIds(dens).includes(denId))
      .filter(({ householdId }) => this.admissionIds.has(`${householdId}/${denId}`))
    return [...new Set([...this.listLeaders(packId, denId), ...admittedMembers])]
  }

  listPendingAdmissions(pack: FakePack): PendingAdmission[] {
    const packId = pack.profile.id
    const hasWaitingAdult = (householdId: string, denId: string): boolean =>
      this.backend
        .listMembers(packId)
        .some(
          (member) =>
            member.householdId === householdId && !this.listMembers(packId, denId).includes(member),
        )
    return serializeHouseholds(this.backend, packId).flatMap(({ dens, id, memberNames }) =>
      listHouseholdDenIds(dens)
        .filter((denId) => hasWaitingAdult(id, denId) && !getDenRestriction(pack, denId))
        .map((denId) => ({ id: `${id}/${denId}`, denId, householdId: id, memberNames })),
    )
  }
}

export function getDenRestriction(pack: FakePack, denId: string): Channel['postingRestriction'] {
  const den = listFakeDens(pack).find(({ id }) => id === denId)
  if (!den || den.mergedIntoId) {
    return 'den_merged'
  }
  const { status } = describeDen(den, getPackDate(pack), pack.profile.yearStartMonth)
  return status === 'ended' ? 'den_ended' : null
}
