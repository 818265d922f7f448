import { ADVENTURES } from '../adventures/adventures'
import { ENGLISH_RANK_NAMES } from '../dens/ranks'
import { BUILT_IN_ITEMS } from './builtInItems'
import { findDiagram } from './diagrams'
import { ITEM_KINDS } from './items'
import { parseScript } from './script'
import { filterItems } from './search'

test('item ids are unique', () => {
  expect(new Set(BUILT_IN_ITEMS.map(({ id }) => id)).size).toBe(BUILT_IN_ITEMS.length)
})

test.each(ADVENTURES.filter(({ isRequired }) => isRequired))(
  'a search finds a plan for $id',
  ({ name, rank }) => {
    const query = `${ENGLISH_RANK_NAMES[rank]} ${name}`

    const items = filterItems(BUILT_IN_ITEMS, { kinds: [...ITEM_KINDS], query, sort: 'rating' })

    expect(items.map(({ title }) => title.split(':')[0])).toContain(name)
  },
)

test('every diagram line names a diagram', () => {
  const diagramNames = BUILT_IN_ITEMS.flatMap(({ blocks, body }) => [
    body,
    ...blocks.map(({ notes }) => notes),
  ])
    .flatMap(parseScript)
    .filter(({ type }) => type === 'diagram')
    .map(({ text }) => text)

  expect(diagramNames).toContain('square knot')
  expect(diagramNames.filter((name) => !findDiagram(name))).toEqual([])
})
