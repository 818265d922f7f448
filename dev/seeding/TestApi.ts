import { v4 as createUuid } from 'uuid'

import { confirmAdult, createSession } from '../../src/api/accounts'
import { createHttpClient, type HttpClient } from '../../src/api/httpClient'
import { changeMemberRole, type MemberKey } from '../../src/api/members'
import { createPack, joinPack } from '../../src/api/packs'
import { pushChanges } from '../../src/api/sync'
import { DEFAULT_YEAR_START_MONTH } from '../../src/domain/dens/programYear'
import type { Change } from '../../src/domain/records/changes'
import type { Membership, User } from '../../src/generated/api'
import { type ApiConnection, createFakeApi, createFakeCredential } from '../fakeApi/createFakeApi'
import { buildDenCreates, buildHouseholdDens, listDenIds } from './dens'

export const PACK_INPUT = {
  name: 'Maple Grove',
  number: '214',
  timeZone: 'America/Chicago',
  yearStartMonth: DEFAULT_YEAR_START_MONTH,
}

export type TestAccount = { http: HttpClient; login: string; token: string; user: User }
export type TestMember = TestAccount & { membership: Membership; packId: string }
export type TestLeader = TestMember & { inviteCode: string }

/** `dens` has the den name of each scout. */
type JoinDetails = { dens?: readonly string[]; familyCode?: string }

/** Sets up accounts and packs through the public API, fake or real. */
export class TestApi {
  readonly connection: ApiConnection
  private readonly createCredential: typeof createFakeCredential

  constructor(connection = createFakeApi(), createCredential = createFakeCredential) {
    this.connection = connection
    this.createCredential = createCredential
  }

  createClient(token: string | null = null) {
    const { apiBaseUrl, httpAdapter } = this.connection
    return createHttpClient({
      adapter: httpAdapter,
      baseUrl: apiBaseUrl,
      getToken: async () => token,
    })
  }

  /** Signs in to the Google account of `login`, which the API creates on first use. */
  async signIn(login: string): Promise<TestAccount> {
    const session = await createSession(
      this.createClient(),
      await this.createCredential('google', login),
    )
    return { ...session, http: this.createClient(session.token), login }
  }

  createAccount(name = 'Sam Rivera'): Promise<TestAccount> {
    return this.signIn(`${name}#${createUuid()}`)
  }

  async createAdult(name?: string): Promise<TestAccount> {
    const account = await this.createAccount(name)
    return { ...account, user: await confirmAdult(account.http) }
  }

  async createLeader(name = 'Maria Lopez'): Promise<TestLeader> {
    const account = await this.createAdult(name)
    const membership = await createPack(account.http, PACK_INPUT)
    return {
      ...account,
      membership,
      packId: membership.pack.id,
      inviteCode: membership.invite!.code,
    }
  }

  async createParent(
    leader: TestLeader,
    name = 'Jordan Tate',
    { dens, familyCode }: JoinDetails = {},
  ): Promise<TestMember> {
    const account = await this.createAdult(name)
    const membership = await joinPack(account.http, {
      code: leader.inviteCode,
      dens: dens && buildHouseholdDens(dens, leader.membership.pack),
      familyCode,
    })
    return { ...account, membership, packId: leader.packId }
  }

  async createColeader(leader: TestLeader, name = 'Dan Kim'): Promise<TestLeader> {
    const parent = await this.createParent(leader, name)
    const { role } = await changeMemberRole(leader.http, getMemberKey(parent), 'coleader')
    const membership = { ...parent.membership, role, invite: leader.membership.invite }
    return { ...parent, membership, inviteCode: leader.inviteCode }
  }

  /** Resolves once the socket is open. `events` grows as frames arrive. */
  async openSocket({ token }: TestAccount) {
    const { apiBaseUrl, openSocket } = this.connection
    const events: { event: string; payload: unknown }[] = []
    const opened = Promise.withResolvers<void>()
    const closed = Promise.withResolvers<number | undefined>()
    const connection = openSocket(`${apiBaseUrl.replace('http', 'ws')}/socket`, token, {
      onOpen: () => opened.resolve(),
      onMessage: (frame) => events.push(JSON.parse(frame)),
      onClose: closed.resolve,
    })
    await opened.promise
    return { closeCode: closed.promise, connection, events }
  }
}

export function getMemberKey({ membership, packId }: TestMember): MemberKey {
  return { packId, memberId: membership.id }
}

/** Pushes planning changes as `member`, and throws if the API rejects one. */
export async function pushRecords({ http, packId }: TestMember, changes: Change[]) {
  const { rejections } = await pushChanges(http, packId, { batchId: createUuid(), changes })
  if (rejections.length > 0) {
    throw new Error(`The API rejected changes: ${JSON.stringify(rejections)}`)
  }
}

/** Creates the dens with `names` unless they exist, and resolves to their ids. */
export async function pushDens(member: TestMember, names: readonly string[]): Promise<string[]> {
  await pushRecords(member, buildDenCreates(names, member.membership.pack))
  return listDenIds(names, member.membership.pack)
}
