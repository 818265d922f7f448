import { v4 as createUuid } from 'uuid'

import { resolveBlock } from '../../src/domain/library/builtInItems'
import { buildEmptyContent } from '../../src/domain/library/items'
import { createItemRecord } from '../../src/domain/library/ownItems'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import type { Pack } from '../../src/generated/api'

const TEMPLATE_SLUGS = [
  'autograph-hunt',
  'color-guard-opening',
  'show-us-awards',
  'snowball-relay',
  'retiring-the-colors',
]
const CHEER_BODY = [
  'CUBMASTER: Where do we grow?',
  'ALL: Maple Grove!',
  '(Everyone crouches, then rises slowly with arms spread like branches.)',
  'ALL: Two! One! Four!',
].join('\n')

/** Returns the pack's own template and library item. */
export function buildPackLibraryChanges(pack: Pack): Change[] {
  const blocks = TEMPLATE_SLUGS.map((itemSlug) => resolveBlock({ itemSlug }))
  const cheer = createItemRecord(pack.id, {
    ...buildEmptyContent('ceremony'),
    id: createUuid(),
    author: null,
    createdAt: new Date().toISOString(),
    title: 'The Maple Grove Cheer',
    summary: 'How our pack ends every awards ceremony.',
    minutes: 2,
    body: CHEER_BODY,
  })
  return [
    buildCreate('template', { id: createUuid(), title: 'Our Usual Pack Night', blocks }),
    buildCreate('libraryItem', cheer),
  ]
}
