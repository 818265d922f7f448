import { sortBy } from '../../collections'
import { DAY_MS } from '../../time/localTime'
import { PropertyError } from './CalendarError'
import {
  convertToZone,
  createFixedZone,
  type DateValue,
  getInstantMs,
  parseDateValue,
  parseOffsetMs,
  type Zone,
} from './dateValues'
import { expandRule } from './expandRule'
import { type Component, readList, readText } from './properties'
import { readRules, type RecurrenceRule } from './recurrenceRule'
import type { StepBudget } from './StepBudget'

/** A STANDARD or DAYLIGHT component. The zone of `start` has the offset before the onset. */
type Observance = {
  start: DateValue
  dates: DateValue[]
  rules: RecurrenceRule[]
  offsetMs: number
}
type Transition = { instantMs: number; observance: Observance }

// Long enough to contain the last onset before the year in question.
const LOOKBACK_MS = 2 * 366 * DAY_MS

/** Builds the zone that a VTIMEZONE defines. Returns undefined if it is empty or malformed. */
export function createDefinedZone(definition: Component, budget: StepBudget): Zone | undefined {
  const observances = readObservances(definition)
  if (observances.length === 0) {
    return undefined
  }
  const transitionsByYear = new Map<number, Transition[]>()
  return {
    getOffsetMs(instantMs) {
      const year = new Date(instantMs).getUTCFullYear()
      const transitions = transitionsByYear.get(year) ?? listTransitions(observances, year, budget)
      transitionsByYear.set(year, transitions)
      const latest = transitions.find((transition) => transition.instantMs <= instantMs)
      const initialZone = transitions.at(-1)!.observance.start.zone
      return latest ? latest.observance.offsetMs : initialZone.getOffsetMs(instantMs)
    },
  }
}

function readObservances(definition: Component): Observance[] {
  try {
    return definition.children.map(readObservance)
  } catch (error) {
    if (error instanceof PropertyError) {
      return []
    }
    throw error
  }
}

function readObservance(component: Component): Observance {
  const offsetMs = parseOffsetMs(readText(component, 'TZOFFSETTO'))
  if (offsetMs === undefined) {
    throw new PropertyError('Observance without a valid TZOFFSETTO.')
  }
  const zone = createFixedZone(parseOffsetMs(readText(component, 'TZOFFSETFROM')) ?? offsetMs)
  const start = parseDateValue(readText(component, 'DTSTART'), zone)
  const dates = readList(component, 'RDATE').map(({ value }) => parseDateValue(value, zone))
  return { start, dates, rules: readRules(component, start), offsetMs }
}

/** Returns the transitions that can apply in `year`, latest first. */
function listTransitions(
  observances: Observance[],
  year: number,
  budget: StepBudget,
): Transition[] {
  const yearEndMs = Date.UTC(year + 1, 0, 2)
  const transitions = observances.flatMap((observance) => {
    const { dates, rules, start } = observance
    budget.consumeSteps(1 + dates.length)
    const ruleOnsets = rules.flatMap((rule) => {
      const toMs = Math.min(
        yearEndMs,
        rule.until ? convertToZone(rule.until, start.zone) : Infinity,
      )
      return expandRule(rule, start.localMs, { fromMs: toMs - LOOKBACK_MS, toMs }, budget)
    })
    const onsets = [start, ...dates, ...ruleOnsets.map((localMs) => ({ ...start, localMs }))]
    return onsets.map((onset) => ({ instantMs: getInstantMs(onset), observance }))
  })
  return sortBy(transitions, ({ instantMs }) => -instantMs)
}
