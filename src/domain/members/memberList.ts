import type { Member, Role } from '../../generated/api'
import { sortBy } from '../collections'
import { matchesQuery, normalizeText } from '../text'

export type ListedRole = Role | 'left' | 'removed'

/** From the most rights to the fewest. */
export const ROLES: readonly Role[] = ['leader', 'coleader', 'parent']

export function isActiveMember({ removedAt }: Member): boolean {
  return removedAt === null
}

export function getListedRole(member: Member): ListedRole {
  if (isActiveMember(member)) {
    return member.role
  }
  return member.isBanned ? 'removed' : 'left'
}

/** Matches `query` against each member's name and the result of `listTerms`. */
export function searchMembers(
  members: readonly Member[],
  query: string,
  listTerms: (member: Member) => string[],
): readonly Member[] {
  if (query === '') {
    return members
  }
  return members.filter((member) => {
    const terms = [member.displayName, ...listTerms(member)]
    return matchesQuery(terms.join(' '), query)
  })
}

/** Sorts by role and then by name, with former members last. */
export function sortMembers(members: readonly Member[]): Member[] {
  const entries = members.map((member) => ({
    member,
    name: normalizeText(member.displayName),
    roleIndex: isActiveMember(member) ? ROLES.indexOf(member.role) : ROLES.length,
  }))
  return sortBy(
    entries,
    ({ roleIndex }) => roleIndex,
    ({ name }) => name,
  ).map(({ member }) => member)
}
