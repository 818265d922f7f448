/** The part before "#" is the person's name. The whole login identifies the account. */
export type Login = string

export const TEST_ACCOUNTS = {
  leader: { login: 'Maria Lopez', description: 'Leader' },
  coleader: { login: 'Chris Okafor', description: 'Co-leader' },
  parent: { login: 'Jordan Tate', description: 'Parent' },
  secondParent: { login: 'Priya Nair', description: 'Parent' },
  newcomer: { login: 'Sam Rivera', description: 'New account' },
}

export function getLoginName(login: Login): string {
  return login.replace(/#.*/, '')
}
