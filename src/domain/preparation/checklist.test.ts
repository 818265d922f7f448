import { buildBlock } from '../../../dev/seeding/records'
import type { Supply } from '../../generated/api'
import { BUILT_IN_ITEMS } from '../library/builtInItems'
import { buildMeetingCopy } from '../library/copying'
import { buildChecklist, mergeSteps } from './checklist'
import { calculateQuantity, listRates, mergeSupplies } from './supplies'

const EMPTY_MEETING = { notes: '', readinessChecks: [] }

function buildSupply(values: Partial<Supply> = {}): Supply {
  return { isConsumable: false, name: 'Glue sticks', per: 'meeting', quantity: 1, ...values }
}

describe('calculateQuantity', () => {
  test.each([
    ['scout', 14],
    ['pair', 8],
    ['meeting', 2],
  ] as const)('2 per %s for 7 scouts is %i', (per, expectedQuantity) => {
    expect(calculateQuantity([buildSupply({ per, quantity: 2 })], 7)).toBe(expectedQuantity)
  })

  test('consumables add up', () => {
    const needs = [2, 3].map((quantity) => buildSupply({ isConsumable: true, quantity }))

    expect(calculateQuantity(needs, 7)).toBe(5)
  })

  test('reusable things take the largest total', () => {
    expect(
      calculateQuantity([buildSupply({ quantity: 3 }), buildSupply({ per: 'scout' })], 7),
    ).toBe(7)
  })
})

test('listRates keeps each basis apart', () => {
  const needs = [buildSupply({ quantity: 3 }), buildSupply(), buildSupply({ per: 'scout' })]

  expect(listRates(needs)).toEqual([
    { per: 'meeting', quantity: 3 },
    { per: 'scout', quantity: 1 },
  ])
})

describe('mergeSupplies', () => {
  test('merges names that differ in case, and names their blocks', () => {
    const blocks = [
      buildBlock({ supplies: [buildSupply()], title: 'Homes' }),
      buildBlock({ supplies: [buildSupply({ name: 'glue sticks' })], title: 'Town' }),
    ]

    expect(mergeSupplies(blocks)).toMatchObject([
      { blockTitles: ['Homes', 'Town'], name: 'Glue sticks' },
    ])
  })

  test('reads only the supply list of the notes', () => {
    const notes = 'Safety:\n• No running\n\nSupplies:\n• 100 sheets of paper\n\n• Afterward'

    expect(mergeSupplies([buildBlock({ notes })])).toMatchObject([
      { name: '100 sheets of paper', needs: [] },
    ])
  })

  test('counts a line of the notes that states one rate', () => {
    const [supply] = mergeSupplies([buildBlock({ notes: 'Supplies:\n• 3 lima beans per Scout' })])

    expect([supply.name, calculateQuantity(supply.needs, 7)]).toEqual(['Lima beans', 21])
  })

  test('keeps a line that names two things as text', () => {
    const name = '2 cups and a string per Scout'

    expect(mergeSupplies([buildBlock({ notes: `Supplies:\n• ${name}` })])).toMatchObject([
      { name, needs: [] },
    ])
  })
})

test('mergeSteps lists each step once, the earliest first', () => {
  const buildStep = (text, daysAhead) => ({ daysAhead, isForFamilies: false, text })
  const blocks = [
    buildBlock({ preparation: [buildStep('Cut rope', 1), buildStep('Buy rope', 2)] }),
    buildBlock({ preparation: [buildStep('Buy rope', 7)] }),
  ]

  expect(mergeSteps(blocks)).toEqual([buildStep('Buy rope', 7), buildStep('Cut rope', 1)])
})

test('a check persists when its supply moves to another block', () => {
  const [{ key }] = buildChecklist(EMPTY_MEETING, [
    buildBlock({ supplies: [buildSupply()] }),
  ]).supplies
  const otherBlock = buildBlock({ supplies: [buildSupply({ quantity: 4 })], title: 'Town' })

  const { supplies } = buildChecklist({ notes: '', readinessChecks: [key] }, [otherBlock])

  expect(supplies).toMatchObject([{ isChecked: true }])
})

test('a meeting made from any built-in item lists all of its supplies', () => {
  const incompleteItems = BUILT_IN_ITEMS.filter((item) => {
    const { blocks, notes } = buildMeetingCopy(item)
    return (
      buildChecklist({ ...EMPTY_MEETING, notes }, blocks).supplies.length < item.supplies.length
    )
  })

  expect(incompleteItems.map(({ title }) => title)).toEqual([])
})
