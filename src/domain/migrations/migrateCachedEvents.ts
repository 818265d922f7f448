import { mapObjectValues } from '../collections'
import type { Values } from './MigrationSet'
import type { StoredState } from './StoredState'

type Caches = {
  feeds?: Record<string, { feed: { events: Values[]; sheets: Values[] } }>
  responses?: { cachedByPackId: Record<string, { responses: { claims: Values[] } }> }
}

const EVENT_DEFAULTS = { replyByDays: null, question: '', packingList: [] }
const SHEET_DEFAULTS = {
  startOffsetMinutes: null,
  minutes: 60,
  asksContribution: false,
  contributions: [],
  ownContribution: '',
}
const CLAIM_DEFAULTS = { contribution: '', householdId: null, isWriteIn: false }

/** Fills the fields that version 1's cached events, sheets and claims lack. */
export function migrateCachedEvents(state: StoredState): StoredState {
  const { feeds, responses } = state as Caches
  return {
    ...state,
    feeds: mapObjectValues(feeds ?? {}, ({ feed, ...cached }) => ({
      ...cached,
      feed: {
        ...feed,
        events: addDefaults(feed.events, EVENT_DEFAULTS),
        sheets: addDefaults(feed.sheets, SHEET_DEFAULTS),
      },
    })),
    responses: {
      ...responses,
      cachedByPackId: mapObjectValues(responses?.cachedByPackId ?? {}, (cached) => {
        const claims = addDefaults(cached.responses.claims, CLAIM_DEFAULTS)
        return { ...cached, responses: { ...cached.responses, claims } }
      }),
    },
  }
}

function addDefaults(rows: readonly Values[], defaults: Values): Values[] {
  return rows.map((row) => ({ ...defaults, ...row }))
}
