import type { Member, Role } from '../../generated/api'
import { findLinkSuggestion } from './households'
import { searchMembers, sortMembers } from './memberList'
import { listAssignableRoles } from './permissions'

function buildMember(displayName: string, fields: Partial<Member> = {}): Member {
  return {
    id: displayName,
    userId: displayName,
    householdId: displayName,
    displayName,
    role: 'parent',
    dens: [],
    mutedAt: null,
    removedAt: null,
    ...fields,
  }
}

test('sorts by role, then by name, with removed members last', () => {
  const members = [
    buildMember('Al', { removedAt: '2027-01-01T00:00:00.000Z' }),
    buildMember('Fay'),
    buildMember('élise'),
    buildMember('Zoe', { role: 'leader' }),
  ]

  expect(sortMembers(members).map(({ id }) => id)).toEqual(['Zoe', 'élise', 'Fay', 'Al'])
})

test.each(['jose', 'treasurer'])('finds a member by "%s"', (query) => {
  const member = buildMember('José', { title: 'Treasurer' })

  expect(searchMembers([buildMember('Al'), member], query, ({ title }) => [title])).toEqual([
    member,
  ])
})

test.each<[Role, Role, Role[]]>([
  ['leader', 'parent', ['leader', 'coleader']],
  ['coleader', 'coleader', ['parent']],
  ['coleader', 'parent', []],
  ['coleader', 'leader', []],
])('a %s may change a %s to %j', (actorRole, role, expectedRoles) => {
  const roles = listAssignableRoles({ id: 'actor', role: actorRole }, { id: 'member', role })

  expect(roles).toEqual(expectedRoles)
})

test.each([
  ['Ana Muñoz', 'Luis A. munoz Jr.', true],
  ['Ana Lee Jr.', 'Luis Ray Jr.', false],
  ['Ana M.', 'Luis M.', false],
  ['Ana', 'Luis', false],
])('suggests linking "%s" and "%s": %s', (name, otherName, isSuggested) => {
  const suggestion = findLinkSuggestion([buildMember(name), buildMember(otherName)], [])

  expect(suggestion !== undefined).toBe(isSuggested)
})

test('does not suggest adults of one household', () => {
  const members = ['Ana Lee', 'Bo Lee'].map((name) => buildMember(name, { householdId: 'lee' }))

  expect(findLinkSuggestion(members, [])).toBeUndefined()
})

test('does not repeat a dismissed suggestion', () => {
  const members = [buildMember('Ana Lee'), buildMember('Bo Lee')]

  expect(findLinkSuggestion(members, [findLinkSuggestion(members, [])!.key])).toBeUndefined()
})
