import { rateLibraryItem, shareLibraryItem } from '../../src/api/library'
import { resolveBlock } from '../../src/domain/library/builtInItems'
import { buildEmptyContent } from '../../src/domain/library/items'
import { calculateTotalMinutes } from '../../src/domain/meetings/schedule'
import type { DemoPack } from './DemoPack'
import { CHRIS, DANA, MARIA, OMAR } from './households'

/** Shared items outlive a pack. With a fixed id, a second demo pack replaces the plan. */
const SHARED_PLAN_ID = '5d0c7a52-3f0e-4b8e-9c41-7e2a6b1d9f30'
const SHARED_PLAN_SLUGS = [
  'cup-towers',
  'den-flag-opening',
  'puff-cars',
  'indoor-rainstorm',
  'living-circle-closing',
]

/** Each list of stars is in the order of RATERS. */
const RATERS = [MARIA, DANA, OMAR]
const STARS_BY_SLUG = {
  'color-guard-opening': [5, 4, 5],
  'show-us-awards': [5, 5, 5],
  'bobcat-trailhead': [5, 4],
  'roll-call-roar': [4, 4, 5],
  'living-circle-closing': [4, 4],
  'marble-pipeline': [5, 5, 4],
  'snowball-relay': [5, 5],
  'autograph-hunt': [4, 3, 4],
}

export async function createLibraryActivity(pack: DemoPack): Promise<void> {
  const blocks = SHARED_PLAN_SLUGS.map((itemSlug) => resolveBlock({ itemSlug }))
  await shareLibraryItem(pack.getMember(CHRIS).http, SHARED_PLAN_ID, {
    ...buildEmptyContent('plan'),
    title: 'Rainy Day Den Meeting',
    summary: 'What our Wolves do indoors when the hike is rained out.',
    tags: ['Den meeting', 'Wolf'],
    minutes: calculateTotalMinutes(blocks),
    blocks,
  })
  await createRatings(pack, SHARED_PLAN_ID, [5, 4])
  for (const [itemSlug, starCounts] of Object.entries(STARS_BY_SLUG)) {
    await createRatings(pack, resolveBlock({ itemSlug }).libraryItemId!, starCounts)
  }
}

async function createRatings(pack: DemoPack, itemId: string, starCounts: number[]): Promise<void> {
  for (const [index, stars] of starCounts.entries()) {
    await rateLibraryItem(pack.getMember(RATERS[index]!).http, itemId, stars)
  }
}
