import { assembleState, diffState } from './storageLayout'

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

  expect(assembleState(values)).toEqual(buildState(changes))
})
