import { confirmAdult, updateLanguage } from '../../src/api/accounts'
import { changeMemberRole, updateMemberPosition } from '../../src/api/members'
import { joinPack, leavePack, updateOwnDens } from '../../src/api/packs'
import type { JoinInputRequest } from '../../src/generated/api'
import { type Login, TEST_ACCOUNTS } from '../logins/testAccounts'
import { buildHouseholdDens, listDenIds } from '../seeding/dens'
import { getMemberKey, type TestApi, type TestMember } from '../seeding/TestApi'
import type { DemoPack } from './DemoPack'
import { ELENA, type Household, HOUSEHOLDS, listDens, POSITIONS } from './households'

const FORMER_HOUSEHOLD: Household = { adult: 'Kim Hall', densByScout: { Eli: 'Bear' } }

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
    const { adult, phoneNumber, secondAdult } = household
    const input = {
      code: leader.membership.invite!.code,
      dens: buildHouseholdDens(listDens(household), pack),
    }
    await (adult === leader.login
      ? updateOwnDens(leader.http, pack.id, input.dens)
      : joinAdult(adult, { ...input, phoneNumber }))
    if (secondAdult) {
      await joinAdult(secondAdult, { ...input, familyCode: getMember(adult).membership.familyCode })
    }
  }

  await Promise.all(HOUSEHOLDS.map(joinHousehold))
  await updateLanguage(getMember(ELENA).http, TEST_ACCOUNTS.spanishParent.language)
  await joinHousehold(FORMER_HOUSEHOLD)
  await leavePack(getMember(FORMER_HOUSEHOLD.adult).http, pack.id)
  for (const { ledDens, login, title } of POSITIONS) {
    const position = { ledDenIds: listDenIds(ledDens, pack), title }
    const key = getMemberKey(getMember(login))
    await updateMemberPosition(leader.http, key, position)
    if (ledDens.length > 0) {
      await changeMemberRole(leader.http, key, 'coleader')
    }
  }
  return { api, getMember }
}
