import { v4 as createUuid } from 'uuid'

import type { TestAccount } from '../../dev/seeding/TestApi'
import { shareLibraryItem } from '../../src/api/library'
import { buildEmptyContent, type LibraryItem, pickContent } from '../../src/domain/library/items'
import type { ItemRating } from '../../src/generated/api'

export function buildLibraryItem(values: Partial<LibraryItem> = {}): LibraryItem {
  return {
    ...buildEmptyContent(values.kind ?? 'activity'),
    id: createUuid(),
    createdAt: new Date().toISOString(),
    title: 'Sock Toss',
    body: 'Aim for the bucket.',
    ...values,
  }
}

export function buildRating(values: Partial<ItemRating> = {}): ItemRating {
  return { itemId: createUuid(), sum: 0, count: 0, ownStars: null, ...values }
}

/** All tests of a run share one library, so each searches for a title of its own. */
export function createUniqueTitle(prefix = 'Sock Toss') {
  return `${prefix} x${createUuid().slice(0, 8)}`
}

export function shareTestItem({ http }: TestAccount, values: Partial<LibraryItem> = {}) {
  const item = buildLibraryItem({ title: createUniqueTitle(), ...values })
  return shareLibraryItem(http, item.id, pickContent(item))
}
