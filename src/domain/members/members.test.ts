import type { Member, Role } from '../../generated/api'
import { findLinkSuggestion, findProfileSuggestion, omitRepeatedLastName } from './households'
import { listMemberActivity } from './memberActivity'
import { searchMembers, sortMembers } from './memberList'
import { listAssignableRoles } from './permissions'
import { buildPhoneUrl, isPhoneNumberValid, normalizePhoneNumber } from './phoneNumber'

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

test('suggests linking an adult to a family without the app that has their last name', () => {
  const household = { id: 'ibarra', profile: { name: 'Rosa Ibarra' } }
  const members = [buildMember('Dana Wu'), buildMember('Luis Ibarra')]

  expect(findProfileSuggestion(members, [household], [])).toMatchObject({ member: members[1] })
})

test.each([
  [
    ['Chris Okafor', 'Ada Okafor'],
    ['Chris', 'Ada Okafor'],
  ],
  [
    ['Chris Okafor', 'Dana Wu'],
    ['Chris Okafor', 'Dana Wu'],
  ],
  [
    ['Okafor', 'Ada Okafor'],
    ['Okafor', 'Ada Okafor'],
  ],
])('the names %j are shown as %j', (names, expectedNames) => {
  expect(omitRepeatedLastName(names)).toEqual(expectedNames)
})

test('lists joins, returns and departures, newest first', () => {
  const members = [
    buildMember('Al', { joinedAt: '2027-01-01', rejoinedAt: '2027-01-04' }),
    buildMember('Bo', { hasLeft: true, joinedAt: '2027-01-02', removedAt: '2027-01-03' }),
  ]

  const entries = listMemberActivity(members).map(({ kind, member }) => `${member.id} ${kind}`)

  expect(entries).toEqual(['Al rejoined', 'Bo left', 'Bo joined', 'Al joined'])
})

test.each([
  ['', true],
  ['+1 (612) 555-0142', true],
  ['\u202d(612)\u00a0555\u20110142\u202c', true],
  ['555-014', false],
  ['call 6125550142', false],
])('the entered phone number %j is valid: %s', (text, isValid) => {
  expect(isPhoneNumberValid(normalizePhoneNumber(text))).toBe(isValid)
})

test('a phone URL contains only the digits and the plus sign', () => {
  expect(buildPhoneUrl('sms', '+1 (612) 555-0142')).toBe('sms:+16125550142')
})
