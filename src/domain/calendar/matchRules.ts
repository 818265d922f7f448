import type { ImportedValues } from '../../generated/api'
import { groupBy } from '../collections'
import { DAY_MS, HOUR_MS, WEEK_MS } from '../time/localTime'
import { joinKey, type MatchRule } from './matchEvents'

export type ComparableEvent = ImportedValues & { uid: string; recurrenceId: string }

type Rule = MatchRule<ComparableEvent>

const SAME_DAY_MS = 12 * HOUR_MS
// Shorter than a month, so that next month's event is not taken for this month's.
const MAX_POSTPONEMENT_MS = 21 * DAY_MS + SAME_DAY_MS
const FIRST_SUNDAY_MS = Date.UTC(1970, 0, 4)
// Google appends this to the UID of the later part of a series that was split.
const SPLIT_SUFFIX_PATTERN = /_R\d{8}(T\d{6}Z?)?(?=@|$)/
const ROW_NUMBER_PATTERN = /^[a-z_-]*\d{1,3}(@|$)/i

/** Producers give distinct events one UID, so the rules run from the most to the least specific. */
export const UID_RULES: Rule[] = [
  createUidRule('title', 'start', 'end'),
  createUidRule('title', 'start'),
  createUidRule('start'),
  createUidRule('title'),
]

/** For an event whose UID is absent or regenerated. */
export const CONTENT_RULES: Rule[] = [
  {
    getKey: ({ end, location, notes, start, title }) => joinKey(title, start, end, location, notes),
  },
  { getKey: ({ start, title }) => joinKey(title, start) },
]

/** For an event that has a new UID and another time of day. */
export const SAME_DAY_RULES: Rule[] = [
  { getKey: ({ location, title }) => joinKey(title, location), maxShiftMs: SAME_DAY_MS },
  { getKey: ({ title }) => title, maxShiftMs: SAME_DAY_MS },
]

/** For the occurrences of a series that was split or moved to another weekday. */
export const SERIES_RULES: Rule[] = [
  ...createSeriesRules(getSeriesUid),
  ...createSeriesRules(({ title }) => title),
]

/** Matches by UID, original date and `fields`. */
export function createUidRule(...fields: ('end' | 'start' | 'title')[]): Rule {
  return {
    getKey: (event) =>
      event.uid && joinKey(event.uid, event.recurrenceId, ...fields.map((field) => event[field])),
  }
}

/** Matches by UID and original date alone, unless events of one of `calendars` share them. */
export function createUniqueUidRule(calendars: (readonly ComparableEvent[])[]): Rule {
  return restrictToUniqueKeys(createUidRule(), calendars)
}

/** Matches by a title that occurs once in each of `calendars`. */
export function createUniqueTitleRule(calendars: (readonly ComparableEvent[])[]): Rule {
  const rule: Rule = { getKey: ({ title }) => title, maxShiftMs: MAX_POSTPONEMENT_MS }
  return restrictToUniqueKeys(rule, calendars)
}

/** Returns the UID that the parts of a split series have in common. */
export function getSeriesUid({ uid }: ComparableEvent): string {
  return uid.replace(SPLIT_SUFFIX_PATTERN, '')
}

/** True for a UID such as "7" or "event-7@example.org", which unrelated calendars also use. */
export function isRowNumber(uid: string): boolean {
  return ROW_NUMBER_PATTERN.test(uid)
}

/** Prefers the adjacent day, then the same week, then any day less than a week away. */
function createSeriesRules(getSeriesKey: Rule['getKey']): Rule[] {
  const getKey: Rule['getKey'] = (event) => event.recurrenceId && getSeriesKey(event)
  return [
    { getKey, maxShiftMs: DAY_MS + SAME_DAY_MS },
    { getKey: (event) => getKey(event) && joinKey(getKey(event), getWeekIndex(event)) },
    { getKey, maxShiftMs: 6 * DAY_MS + SAME_DAY_MS },
  ]
}

function getWeekIndex({ recurrenceId }: ComparableEvent): number {
  return Math.floor((Date.parse(recurrenceId) - FIRST_SUNDAY_MS) / WEEK_MS)
}

function restrictToUniqueKeys(rule: Rule, calendars: (readonly ComparableEvent[])[]): Rule {
  const groupings = calendars.map((events) => groupBy(events, rule.getKey))
  return {
    ...rule,
    getKey: (event) => {
      const key = rule.getKey(event)
      return groupings.some((groups) => (groups.get(key)?.length ?? 0) > 1) ? '' : key
    },
  }
}
