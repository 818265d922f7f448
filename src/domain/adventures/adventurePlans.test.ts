import { RANKS } from '../dens/ranks'
import { calculateTotalMinutes } from '../meetings/schedule'
import { listPlanRequirementIds, listPlans, PLANNED_ADVENTURES } from './adventurePlans'
import { ADVENTURES, findAdventure, formatRequirementId, listAdventures } from './adventures'

test('adventure ids are unique', () => {
  expect(new Set(ADVENTURES.map(({ id }) => id)).size).toBe(ADVENTURES.length)
})

test('no two plans share a block script', () => {
  const scripts = PLANNED_ADVENTURES.flatMap(({ plans }) => plans)
    .flatMap(({ blocks }) => blocks)
    .map(({ notes }) => notes.join('\n'))

  expect(scripts.filter((script, index) => scripts.indexOf(script) !== index)).toEqual([])
})

describe.each(RANKS)('rank %s', (rank) => {
  const plannedAdventures = listAdventures(rank).filter(({ id }) => listPlans(id).length > 0)

  test('has plans for six required adventures', () => {
    expect(plannedAdventures.filter(({ isRequired }) => isRequired)).toHaveLength(6)
  })

  test('has plans for at least three electives', () => {
    const electives = plannedAdventures.filter(({ isRequired }) => !isRequired)

    expect(electives.length).toBeGreaterThanOrEqual(3)
  })

  test('lists Bobcat first', () => {
    expect(listAdventures(rank)[0]?.name).toBe('Bobcat')
  })
})

describe.each(PLANNED_ADVENTURES)('adventure $adventureId', ({ adventureId, makeUps, plans }) => {
  const { rank, requirements } = findAdventure(adventureId)!

  test('completes exactly the requirements that are not at home, once each', () => {
    const expectedIds = requirements
      .filter(({ isAtHome }) => !isAtHome)
      .map(({ number }) => formatRequirementId(adventureId, number))

    expect(plans.flatMap(listPlanRequirementIds).sort()).toEqual(expectedIds.sort())
  })

  test('has a make-up for each requirement', () => {
    expect(Object.keys(makeUps).map(Number)).toEqual(requirements.map(({ number }) => number))
  })

  test("fills each meeting's 45 or 60 minutes", () => {
    const expectedMinutes = rank === 'lion' ? 45 : 60
    const mistimedPlans = plans.filter(
      ({ blocks, setting }) =>
        setting === 'meeting' && calculateTotalMinutes(blocks) !== expectedMinutes,
    )

    expect(mistimedPlans).toEqual([])
  })
})
