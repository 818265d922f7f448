import { type Login, TEST_ACCOUNTS } from '../logins/testAccounts'

export const MARIA = TEST_ACCOUNTS.leader.login
export const CHRIS = TEST_ACCOUNTS.coleader.login
export const JORDAN = TEST_ACCOUNTS.parent.login
export const PRIYA = TEST_ACCOUNTS.secondParent.login
export const ELENA = TEST_ACCOUNTS.spanishParent.login
export const DANA = 'Dana Wu'
export const OMAR = 'Omar Haddad'

export type Household = {
  adult: Login
  /** Joins with the family code of `adult`. */
  secondAdult?: Login
  densByScout: Record<string, string>
  phoneNumber?: string
}

export const HOUSEHOLDS: readonly Household[] = [
  { adult: MARIA, densByScout: { Sofia: 'Bear', Nico: 'Lion' } },
  { adult: CHRIS, secondAdult: 'Ada Okafor', densByScout: { Emeka: 'Wolf' } },
  {
    adult: JORDAN,
    secondAdult: 'Casey Tate',
    densByScout: { Miles: 'Wolf', Ruby: 'Tiger' },
    phoneNumber: '(612) 555-0117',
  },
  { adult: PRIYA, densByScout: { Anika: 'Wolf', Rohan: 'Webelos' } },
  { adult: DANA, densByScout: { Ethan: 'Wolf' } },
  { adult: OMAR, densByScout: { Layla: 'Bear', Zain: 'Tiger' } },
  { adult: ELENA, densByScout: { Mateo: 'Wolf' } },
  { adult: 'Tom Reyes', secondAdult: 'Gina Reyes', densByScout: { Ava: 'Wolf' } },
  { adult: 'Hannah Berg', densByScout: { Leo: 'Lion' } },
  { adult: 'Marcus Green', densByScout: { Jada: 'Arrow of Light', Isaiah: 'Bear' } },
  { adult: 'Yuki Mori', densByScout: { Kenji: 'Webelos' } },
  { adult: 'Beth Collins', densByScout: { Owen: 'Tiger' }, phoneNumber: '(612) 555-0163' },
  { adult: 'Andre Dubois', densByScout: { Chloe: 'Bear' } },
  { adult: 'Fatima Ali', densByScout: { Amir: 'Lion', Noor: 'Webelos' } },
  { adult: 'Greg Novak', densByScout: { Jack: 'Arrow of Light' } },
  { adult: 'Lucy Park', densByScout: { Hana: 'Tiger' } },
  { adult: 'Victor Ortiz', densByScout: { Diego: 'Webelos' } },
  { adult: 'Nora Flynn', densByScout: { Finn: 'Bear', Maeve: 'Lion' } },
  { adult: 'Raj Mehta', densByScout: { Dev: 'Arrow of Light' } },
  { adult: 'Tessa Young', densByScout: { Harper: 'Tiger' } },
  { adult: 'Will Jensen', densByScout: { Caleb: 'Webelos' } },
  { adult: 'Imani Brooks', densByScout: { Zuri: 'Arrow of Light' } },
  { adult: 'Paul Kowalski', densByScout: { Theo: 'Lion' } },
  { adult: 'Mei Lin', densByScout: { Grace: 'Bear' } },
  // Leaders are prompted to link him to Hannah Berg.
  { adult: 'Erik Berg', densByScout: {} },
]

export const POSITIONS: readonly { ledDens: string[]; login: Login; title: string }[] = [
  { login: MARIA, title: 'Cubmaster', ledDens: [] },
  { login: CHRIS, title: '', ledDens: ['Wolf'] },
  { login: OMAR, title: '', ledDens: ['Bear'] },
  { login: DANA, title: 'Treasurer', ledDens: [] },
]

export function listAdults({ adult, secondAdult }: Household): Login[] {
  return secondAdult ? [adult, secondAdult] : [adult]
}

export function listDens({ densByScout }: Household): string[] {
  return Object.values(densByScout)
}

/** An empty `dens` matches every household. */
export function filterHouseholds(dens: readonly string[]): Household[] {
  return HOUSEHOLDS.filter(
    (household) => dens.length === 0 || listDens(household).some((den) => dens.includes(den)),
  )
}
