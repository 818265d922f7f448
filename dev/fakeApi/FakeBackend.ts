import { ApiError } from '../../src/api/ApiError'
import type { ServerEvent } from '../../src/api/socketEvents'
import type { Tables } from '../../src/domain/records/tables'
import type {
  HouseholdDen,
  HouseholdProfile,
  Invite,
  Pack,
  PackChanged,
  Role,
  User,
} from '../../src/generated/api'
import type { SocketHandlers } from '../../src/global/services/Services'

export type FakePack = {
  profile: Pack
  invite: Invite
  replacedCodes: string[]
  /** The planning records at each revision; the last entry is current. */
  history: Tables[]
}
export type FakeMember = {
  id: string
  pack: FakePack
  user: User
  householdId: string
  familyCode: string
  role: Role
  /** The dens of the household, which all its adults share. */
  dens: HouseholdDen[] | null
  ledDenIds: string[]
  title: string
  phoneNumber: string
  joinedAt: string
  rejoinedAt: string | null
  mutedAt: string | null
  removedAt: string | null
  hasLeft: boolean
}
export type FakeUnregisteredHousehold = Pick<FakeMember, 'dens' | 'householdId' | 'pack'> & {
  profile: HouseholdProfile
}
export type FakeSocket = { token: string; user: User; handlers: SocketHandlers }

/** The state and access rules that the fake's route modules share. */
export class FakeBackend {
  readonly usersByLogin = new Map<string, User>()
  readonly usersByToken = new Map<string, User>()
  readonly deletedAccountTokens = new Set<string>()
  readonly packs = new Set<FakePack>()
  readonly members = new Set<FakeMember>()
  readonly removedMembers = new Set<FakeMember>()
  /** Those who left or were removed, and the members of deleted packs. */
  readonly formerMembers = new Set<FakeMember>()
  readonly unregisteredHouseholds = new Map<string, FakeUnregisteredHousehold>()
  /** The ids that were merged into each household. */
  readonly mergedIdsByHouseholdId = new Map<string, string[]>()
  readonly sockets = new Set<FakeSocket>()

  getUser(token: string): User {
    const code = this.deletedAccountTokens.has(token) ? 'account_deleted' : 'session_expired'
    return this.usersByToken.get(token) ?? rejectRequest(401, code)
  }

  getAdult(token: string): User {
    const user = this.getUser(token)
    return user.adultConfirmedAt ? user : rejectRequest(403, 'adult_confirmation_required')
  }

  getMember(token: string, packId: string): FakeMember {
    const user = this.getAdult(token)
    return (
      this.listMembers(packId).find((member) => member.user === user) ??
      rejectRequest(404, 'not_found')
    )
  }

  getLeadingMember(token: string, packId: string): FakeMember {
    const member = this.getMember(token, packId)
    return member.role === 'parent' ? rejectRequest(403, 'leader_required') : member
  }

  listMembers(packId: string): FakeMember[] {
    return [...this.members].filter(({ pack }) => pack.profile.id === packId)
  }

  listUnregisteredHouseholds(packId: string): FakeUnregisteredHousehold[] {
    return [...this.unregisteredHouseholds.values()].filter(
      ({ pack }) => pack.profile.id === packId,
    )
  }

  listMergedIds(householdId: string): string[] {
    return this.mergedIdsByHouseholdId.get(householdId) ?? []
  }

  endMembership(member: FakeMember): void {
    this.members.delete(member)
    this.formerMembers.add(member)
  }

  publishEvent(recipients: readonly User[], event: ServerEvent): void {
    for (const { handlers, user } of this.sockets) {
      if (recipients.includes(user)) {
        queueMicrotask(() => handlers.onMessage(JSON.stringify(event)))
      }
    }
  }

  publishPackChange(packId: string, ...topics: PackChanged['topics']): void {
    const recipients = this.listMembers(packId).map(({ user }) => user)
    this.publishEvent(recipients, { event: 'pack:changed', payload: { packId, topics } })
  }
}

export function getCurrentTables(pack: FakePack): Tables {
  return pack.history.at(-1) ?? {}
}

export function rejectRequest(status: number, code: string): never {
  throw new ApiError(code, `The fake API rejected the request with code ${code}.`, status)
}
