import type { Language } from '../../src/generated/api'

/** The part before "#" is the person's name. The whole login identifies the account. */
export type Login = string

/** Signing in to an account that has a `language` switches the app to it. */
type ListedAccount = { description: string; language?: Language; login: Login }

export const TEST_ACCOUNTS = {
  leader: { login: 'Maria Lopez', description: 'Leader' },
  coleader: { login: 'Chris Okafor', description: 'Co-leader' },
  parent: { login: 'Jordan Tate', description: 'Parent' },
  secondParent: { login: 'Priya Nair', description: 'Parent' },
  spanishParent: { login: 'Elena Santos', description: 'Parent, in Spanish', language: 'es' },
  newcomer: { login: 'Sam Rivera', description: 'New account' },
} satisfies Record<string, ListedAccount>

export function findTestAccount(login: Login): ListedAccount | undefined {
  return Object.values(TEST_ACCOUNTS).find((account) => account.login === login)
}

export function getLoginName(login: Login): string {
  return login.replace(/#.*/, '')
}
