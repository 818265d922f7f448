import starterLists from '../../../content/packingLists.json'
import { getActiveLanguage } from '../languages/activeLanguage'
import { MAX_PACKING_ITEM_COUNT, MAX_TITLE_LENGTH } from '../limits'
import { normalizeText, parseBulletList } from '../text'

export const STARTER_LIST_IDS = ['tent', 'cabin', 'dayTrip'] as const

/** Returns one item for each line, without bullets, blank lines and duplicates. */
export function parsePackingList(text: string): string[] {
  const itemsByKey = new Map<string, string>()
  for (const item of parseBulletList(text)) {
    const key = normalizeText(item)
    if (key !== '' && !itemsByKey.has(key)) {
      itemsByKey.set(key, item)
    }
  }
  return [...itemsByKey.values()]
}

/** Appends the starter items that `text` lacks. */
export function addStarterItems(text: string, listId: (typeof STARTER_LIST_IDS)[number]): string {
  return parsePackingList([text, ...starterLists[getActiveLanguage()][listId]].join('\n')).join(
    '\n',
  )
}

export function findPackingListError(
  items: readonly string[],
): 'itemTooLong' | 'tooManyItems' | undefined {
  if (items.length > MAX_PACKING_ITEM_COUNT) {
    return 'tooManyItems'
  }
  return items.some(({ length }) => length > MAX_TITLE_LENGTH) ? 'itemTooLong' : undefined
}
