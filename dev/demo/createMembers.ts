import { confirmAdult } from '../../src/api/accounts'
import { changeMemberRole, updateMemberPosition } from '../../src/api/members'
import { joinPack, updateOwnDens } from '../../src/api/packs'
import type { JoinInputRequest } from '../../src/generated/api'
import type { Login } from '../logins/testAccounts'
import { buildHouseholdDens, listDenIds } from '../seeding/dens'
import { getMemberKey, type TestApi, type TestMember } from '../seeding/TestApi'
import type { DemoPack } from './DemoPack'
import { CHRIS, type Household, HOUSEHOLDS, listDens, POSITIONS } from './households'

/** Joins every other household to the pack of `leader`, which creates its dens. */
export async function createMembers(api: TestApi, leader: TestMember): Promise<DemoPack> {
  const { pack } = leader.membership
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
    const input = {
      code: leader.membership.invite!.code,
      dens: buildHouseholdDens(listDens(household), pack),
    }
    await (adult === leader.login
      ? updateOwnDens(leader.http, pack.id, input.dens)
      : joinAdult(adult, input))
    if (secondAdult) {
      await joinAdult(secondAdult, { ...input, familyCode: getMember(adult).membership.familyCode })
    }
  }

  await Promise.all(HOUSEHOLDS.map(joinHousehold))
  await changeMemberRole(leader.http, getMemberKey(getMember(CHRIS)), 'coleader')
  for (const { ledDens, login, title } of POSITIONS) {
    const position = { ledDenIds: listDenIds(ledDens, pack), title }
    await updateMemberPosition(leader.http, getMemberKey(getMember(login)), position)
  }
  return { api, getMember }
}
