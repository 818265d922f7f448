import { buildLibraryItem } from '../../../test/support/libraryItems'
import { replacePlanBlocks } from './ownItems'

function buildPlan(notesByTitle) {
  const blocks = Object.entries(notesByTitle).map(([title, notes]) => ({
    type: 'activity',
    title,
    minutes: 10,
    notes,
    libraryItemId: null,
  }))
  return buildLibraryItem({ blocks, kind: 'plan' })
}

const plan = buildPlan({ Relay: 'Two lanes.', Skit: 'Pick four.' })

test('a moved block keeps its instructions', () => {
  const { blocks } = replacePlanBlocks(plan, buildPlan({ Song: '', Skit: '', Relay: '' }))

  expect(blocks.map(({ notes }) => notes)).toEqual(['', 'Pick four.', 'Two lanes.'])
})

test('a renamed block keeps its instructions', () => {
  const { blocks } = replacePlanBlocks(plan, buildPlan({ 'Spoon relay': '' }))

  expect(blocks).toMatchObject([{ title: 'Spoon relay', notes: 'Two lanes.' }])
})
