import { buildScout } from '../../../dev/seeding/records'
import { buildDatedDen, buildDirectory } from '../../../test/support/dens'
import type { Den, Member } from '../../generated/api'
import { listDenTransitions, listDepartingHouseholds } from './denTransitions'

const NEXT_YEAR = 2027
const TODAY = '2027-05-01'
const WOLF = buildDatedDen('Wolf')
const ENDED_BEAR = { ...buildDatedDen('Bear'), crossedOverOn: '2027-02-27' }
const ARROW_OF_LIGHT = buildDatedDen('Arrow of Light')
const DIRECTORY = buildDirectory([WOLF, ENDED_BEAR, ARROW_OF_LIGHT])

function isDeparting(dens: Den[] | null, position: Partial<Member> = {}) {
  const household = {
    id: 'household',
    dens: dens && dens.map(({ id }) => ({ denId: id, scoutCount: 1 })),
    memberNames: [],
    mergedIds: [],
    profile: null,
  }
  const member = {
    householdId: household.id,
    ledDenIds: [],
    role: 'parent',
    title: '',
    ...position,
  } as Member
  const pack = { households: [household], members: [member] }
  return listDepartingHouseholds(pack, DIRECTORY, { today: TODAY, year: NEXT_YEAR }).length > 0
}

test("lists each den's next rank and its scout count", () => {
  expect(listDenTransitions(DIRECTORY, [buildScout({ denId: WOLF.id })], NEXT_YEAR)).toMatchObject([
    { den: { rank: 'wolf' }, nextDen: { rank: 'bear' }, scoutCount: 1 },
    { den: { rank: 'bear' }, nextDen: { status: 'ended' } },
    { den: { rank: 'arrow_of_light' }, nextDen: { status: 'ended' } },
  ])
})

test('offers to remove a family whose last den crosses over', () => {
  expect(isDeparting([ARROW_OF_LIGHT])).toBe(true)
})

test.each([
  ['a younger scout', [ARROW_OF_LIGHT, WOLF]],
  ['a den that ended before Arrow of Light', [ENDED_BEAR]],
  ['no scout', []],
  ['no chosen dens', null],
])('keeps a family with %s', (_title, dens) => {
  expect(isDeparting(dens)).toBe(false)
})

test.each<Partial<Member>>([{ role: 'leader' }, { role: 'coleader' }, { title: 'Treasurer' }])(
  'keeps the family of a member with %j',
  (position) => {
    expect(isDeparting([ARROW_OF_LIGHT], position)).toBe(false)
  },
)

test('keeps the family of a parent who leads a den until the year ends', () => {
  expect(isDeparting([ARROW_OF_LIGHT], { ledDenIds: [ARROW_OF_LIGHT.id] })).toBe(false)
})

test('offers to remove the family of a parent whose led den has ended', () => {
  expect(isDeparting([ARROW_OF_LIGHT], { ledDenIds: [ENDED_BEAR.id] })).toBe(true)
})
