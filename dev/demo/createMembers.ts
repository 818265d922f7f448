import { confirmAdult } from '../../src/api/accounts'
import { changeMemberRole } from '../../src/api/members'
import { joinPack } from '../../src/api/packs'
import type { JoinInputRequest } from '../../src/generated/api'
import type { Login } from '../logins/testAccounts'
import { getMemberKey, type TestApi, type TestMember } from '../seeding/TestApi'
import type { DemoPack } from './DemoPack'
import { CHRIS, type Household, HOUSEHOLDS, listDens } from './households'

/** Joins every other household to the pack of `leader`, and promotes the co-leader. */
export async function createMembers(api: TestApi, leader: TestMember): Promise<DemoPack> {
  const membersByLogin = new Map([[leader.login, leader]])

  function getMember(login: Login): TestMember {
    const member = membersByLogin.get(login)
    if (!member) {
      throw new Error(`No household has the login ${login}.`)
    }
    return member
  }

  async function joinAdult(login: Login, input: JoinInputRequest): Promise<void> {
    const account = await api.signIn(login)
    await confirmAdult(account.http)
    const membership = await joinPack(account.http, input)
    membersByLogin.set(login, { ...account, membership, packId: leader.packId })
  }

  async function joinHousehold(household: Household): Promise<void> {
    const { adult, secondAdult } = household
    const input = { code: leader.membership.invite!.code, dens: listDens(household) }
    await joinAdult(adult, input)
    if (secondAdult) {
      await joinAdult(secondAdult, { ...input, familyCode: getMember(adult).membership.familyCode })
    }
  }

  await Promise.all(HOUSEHOLDS.filter(({ adult }) => adult !== leader.login).map(joinHousehold))
  await changeMemberRole(leader.http, getMemberKey(getMember(CHRIS)), 'coleader')
  return { api, getMember }
}
