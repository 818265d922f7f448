import { buildBlock } from '../../../dev/seeding/records'
import { updateTables } from '../../domain/records/tables'
import { assembleState } from './assembleState'
import { diffState } from './diffState'

const outbox = Array.from({ length: 620 }, (_value, index) => ({ index }))

function buildState(changes) {
  return { planning: { replicas: changes ? { pack: { outbox: changes } } : {} } }
}

function storeStates(firstState, secondState) {
  const values = new Map([
    ...diffState(undefined, firstState),
    ...diffState(firstState, secondState),
  ])
  return new Map([...values].filter(([, json]) => json !== null))
}

test('queuing a change rewrites one page of a long outbox', () => {
  const entries = diffState(buildState(outbox), buildState([...outbox, { index: 620 }]))

  expect(entries.map(([, json]) => JSON.parse(json).length)).toEqual([21])
})

test.each([
  ['grows', [...outbox, ...outbox]],
  ['loses its batch', outbox.slice(500)],
  ['becomes empty', []],
  ['is removed', undefined],
])('an outbox that %s is read back as written', (_description, changes) => {
  const values = storeStates(buildState(outbox), buildState(changes))

  expect(assembleState(values).state).toEqual(buildState(changes))
})

describe('a table', () => {
  const blocks = Array.from({ length: 5000 }, () => buildBlock())

  function buildTableState(recordCount) {
    const localTables = updateTables({}, (writer) =>
      blocks.slice(0, recordCount).forEach((block) => writer.putRecord('block', block)),
    )
    return { planning: { localTables } }
  }

  test.each([
    [64, 1],
    [65, 2],
    [1000, 16],
    [5000, 64],
  ])('of %d records has %d keys', (recordCount, expectedKeyCount) => {
    const entries = diffState(buildTableState(0), buildTableState(recordCount))

    expect(entries).toHaveLength(expectedKeyCount)
  })

  test.each([
    [64, 65],
    [65, 64],
    [200, 201],
    [1000, 3],
    [200, 0],
  ])('that goes from %d to %d records is read back as written', (firstCount, secondCount) => {
    const values = storeStates(buildTableState(firstCount), buildTableState(secondCount))

    expect(assembleState(values)).toEqual({ corruptPaths: [], state: buildTableState(secondCount) })
  })
})
