import ICAL from 'ical.js'

import { DAY_MS, WEEK_MS } from '../../time/localTime'
import { PropertyError } from './CalendarError'
import { type DateValue, parseDateValue } from './dateValues'
import { type Component, parseValue } from './properties'

/** Weekdays are numbered from 0 for Sunday. */
export type RecurrenceRule = {
  /** An RRULE always yields DTSTART. An EXRULE yields it only if it fits the rule. */
  includesStart: boolean
  frequency: string
  interval: number
  count: number
  until: DateValue | undefined
  weekStart: number
  /** BYDAY. An `ordinal` of 0 means every such weekday. */
  weekdays: { weekday: number; ordinal: number }[] | undefined
  parts: ICAL.Recur['parts']
}

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA']
const UNTIL_PATTERN = /UNTIL=([^;]+)/i
const EMPTY_PART_PATTERN = /\b[A-Z]+=(;|$)/g

export function readRules(
  component: Component,
  start: DateValue,
  name: 'EXRULE' | 'RRULE' = 'RRULE',
): RecurrenceRule[] {
  return (
    component.properties[name]?.map(({ value }) => parseRule(value, start, name === 'RRULE')) ?? []
  )
}

/** Tests the day that begins at `date` against every BYxxx part that selects days. */
export function matchesDay(rule: RecurrenceRule, date: Date): boolean {
  const { BYMONTH, BYMONTHDAY, BYWEEKNO, BYYEARDAY } = rule.parts
  return (
    matchesWeekday(rule, date) &&
    (!BYMONTH || BYMONTH.includes(date.getUTCMonth() + 1)) &&
    (!BYMONTHDAY || includesPosition(BYMONTHDAY, getPosition(date, 'month', DAY_MS))) &&
    (!BYYEARDAY || includesPosition(BYYEARDAY, getPosition(date, 'year', DAY_MS))) &&
    (!BYWEEKNO || includesPosition(BYWEEKNO, getWeekPosition(date, rule.weekStart)))
  )
}

/** A position counted from 1 at the start of a range, and from -1 at its end. */
type Position = { fromStart: number; fromEnd: number }

export function includesPosition(values: readonly number[], position: Position): boolean {
  return values.includes(position.fromStart) || values.includes(position.fromEnd)
}

function parseRule(text: string, start: DateValue, includesStart: boolean): RecurrenceRule {
  const untilText = UNTIL_PATTERN.exec(text)?.[1]
  const recur = parseValue(text, (ruleText) =>
    ICAL.Recur.fromString(ruleText.replace(UNTIL_PATTERN, '').replace(EMPTY_PART_PATTERN, '')),
  )
  if (!recur.freq) {
    throw new PropertyError(`Rule without FREQ: ${text}`)
  }
  const parts = { ...getImpliedParts(recur, new Date(start.localMs)), ...recur.parts }
  return {
    includesStart,
    frequency: recur.freq,
    interval: recur.interval,
    count: recur.count && recur.count > 0 ? recur.count : Infinity,
    until: untilText ? parseDateValue(untilText, start.zone) : undefined,
    weekStart: recur.wkst - ICAL.Time.SUNDAY,
    weekdays: parts.BYDAY?.map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
      ordinal: Number(code.slice(0, -2)),
    })),
    parts,
  }
}

/** A rule that names no day repeats on the day of DTSTART. */
function getImpliedParts({ freq, parts }: ICAL.Recur, start: Date): RecurrenceRule['parts'] {
  if (parts.BYDAY || parts.BYMONTHDAY || parts.BYYEARDAY) {
    return {}
  }
  if (freq === 'WEEKLY' || parts.BYWEEKNO) {
    return { BYDAY: [WEEKDAY_CODES[start.getUTCDay()]!] }
  }
  if (freq === 'YEARLY') {
    return { BYMONTH: [start.getUTCMonth() + 1], BYMONTHDAY: [start.getUTCDate()] }
  }
  return freq === 'MONTHLY' ? { BYMONTHDAY: [start.getUTCDate()] } : {}
}

function matchesWeekday({ frequency, parts, weekdays }: RecurrenceRule, date: Date): boolean {
  const range = frequency === 'YEARLY' && !parts.BYMONTH ? 'year' : 'month'
  return (
    !weekdays ||
    weekdays.some(
      ({ ordinal, weekday }) =>
        weekday === date.getUTCDay() &&
        (ordinal === 0 || includesPosition([ordinal], getPosition(date, range, WEEK_MS))),
    )
  )
}

function getPosition(date: Date, range: 'month' | 'year', unitMs: number): Position {
  const year = date.getUTCFullYear()
  const month = date.getUTCMonth()
  const startMs = range === 'month' ? Date.UTC(year, month) : Date.UTC(year, 0)
  const endMs = range === 'month' ? Date.UTC(year, month + 1) : Date.UTC(year + 1, 0)
  return {
    fromStart: Math.floor((date.getTime() - startMs) / unitMs) + 1,
    fromEnd: Math.floor((date.getTime() - endMs) / unitMs),
  }
}

/** A week belongs to the year that contains its fourth day. */
function getWeekPosition(date: Date, weekStart: number): Position {
  const dayIndex = (date.getUTCDay() - weekStart + 7) % 7
  return getPosition(new Date(date.getTime() + (3 - dayIndex) * DAY_MS), 'year', WEEK_MS)
}
