import { buildDatedDen, buildDirectory, DEN_DATE } from '../../../test/support/dens'
import {
  describeDen,
  findDen,
  findOrBuildDen,
  listCurrentDenIds,
  listDenChoices,
} from './denDirectory'
import { RANKS } from './ranks'

const wolf = buildDatedDen('Wolf')

test.each([
  ['2024-05-31', 'upcoming', undefined],
  ['2024-06-01', 'active', 'lion'],
  ['2027-05-31', 'active', 'wolf'],
  ['2027-06-01', 'active', 'bear'],
  ['2030-05-31', 'active', 'arrow_of_light'],
  ['2030-06-01', 'ended', undefined],
])('on %s, the Wolf den of January 2027 is %s with rank %s', (date, status, rank) => {
  expect(describeDen(wolf, date, 6)).toMatchObject({ rank, status })
})

test('a later start month delays the next rank', () => {
  expect(describeDen(wolf, '2027-07-31', 8).rank).toBe('wolf')
})

test.each([
  ['2027-02-20', 'active'],
  ['2027-02-21', 'ended'],
])('on %s, a den that crosses over on February 20 is %s', (date, expectedStatus) => {
  expect(describeDen({ ...wolf, crossedOverOn: '2027-02-20' }, date, 6).status).toBe(expectedStatus)
})

test('a pack without dens is offered all six ranks', () => {
  expect(listDenChoices(buildDirectory(), DEN_DATE).map(({ rank }) => rank)).toEqual(RANKS)
})

test('two dens of a rank replace its choice, in numeric order', () => {
  const directory = buildDirectory(['Wolf 12', 'Wolf 3'].map(buildDatedDen))

  const choices = listDenChoices(directory, DEN_DATE).filter(({ rank }) => rank === 'wolf')

  expect(choices.map(({ label }) => label)).toEqual(['3', '12'])
})

test("next year's Bear den has the id of this year's Wolf den", () => {
  expect(findOrBuildDen(buildDirectory(), { label: '', rank: 'bear' }, '2027-09-01').id).toBe(
    wolf.id,
  )
})

test('a new den does not take the id of one that was renamed', () => {
  const directory = buildDirectory([{ ...wolf, label: '3' }])

  expect(findOrBuildDen(directory, wolf, DEN_DATE).id).not.toBe(wolf.id)
})

test('an existing den is found by its name, whatever its id', () => {
  const directory = buildDirectory([{ ...buildDatedDen('Águilas'), id: 'migrated' }])

  expect(findOrBuildDen(directory, { label: 'aguilas', rank: undefined }, DEN_DATE).id).toBe(
    'migrated',
  )
})

test('the id of a merged den finds the den that it was merged into', () => {
  const mergedDen = { ...buildDatedDen('Wolf 7'), mergedIntoId: wolf.id }

  expect(findDen(buildDirectory([wolf, mergedDen]), mergedDen.id, DEN_DATE).id).toBe(wolf.id)
})

describe('the current den ids', () => {
  test('omit an ended den', () => {
    expect(listCurrentDenIds(buildDirectory([wolf]), [wolf.id], '2030-06-01')).toEqual([])
  })

  test('list a merged den and its target once', () => {
    const mergedDen = { ...buildDatedDen('Wolf 3'), mergedIntoId: wolf.id }
    const directory = buildDirectory([mergedDen, wolf])

    expect(listCurrentDenIds(directory, [mergedDen.id, wolf.id], DEN_DATE)).toEqual([wolf.id])
  })

  test('keep a den that has not been downloaded', () => {
    expect(listCurrentDenIds(buildDirectory(), [wolf.id], DEN_DATE)).toEqual([wolf.id])
  })
})
