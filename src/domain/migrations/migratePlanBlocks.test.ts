import { buildMigrationSet } from '../../../test/support/migrations'
import { migrateCachedPlanBlocks, migratePlanBlocks } from './migratePlanBlocks'
import type { StoredState } from './StoredState'

const blocks = [{ title: 'Relay' }]
const expectedBlocks = [{ preparation: [], requirements: [], supplies: [], title: 'Relay' }]

test.each(['template', 'libraryItem'])("a %s's blocks get empty details", (recordType) => {
  const set = buildMigrationSet({ records: { [recordType]: [{ blocks, id: 'a' }] } })

  expect(migratePlanBlocks(set).records[recordType]).toEqual([{ blocks: expectedBlocks, id: 'a' }])
})

test('a queued update without blocks gets none', () => {
  const values = { title: 'Den night' }
  const set = buildMigrationSet({
    outbox: [{ operation: 'update', recordId: 'a', recordType: 'template', values }],
  })

  expect(migratePlanBlocks(set).outbox).toEqual(set.outbox)
})

test("a cached shared plan's blocks get empty details", () => {
  const state: Partial<StoredState> = { library: { cachedItems: { a: { blocks } }, ownItems: {} } }

  const { library } = migrateCachedPlanBlocks(state as StoredState)

  expect(library.cachedItems).toEqual({ a: { blocks: expectedBlocks } })
})
