import windowsZones from '../../../generated/windowsZones.json'
import { MINUTE_MS } from '../../time/localTime'
import { moment } from '../../time/moment'
import { createFixedZone, parseOffsetMs, type Zone } from './dateValues'
import { createDefinedZone } from './definedZone'
import { type Component, readText } from './properties'
import type { StepBudget } from './StepBudget'

// A lookup can scan every zone name, so a file with thousands of distinct TZIDs is rejected.
const STEPS_PER_ZONE_LOOKUP = 1000
// IANA zones without daylight saving, which producers also use as names for zones with it.
const AMBIGUOUS_ZONE_NAMES = ['est', 'mst']

/** Resolves the TZIDs of one file. Two files can define the same name differently. */
export class ZoneResolver {
  /** The zone of times without a TZID: X-WR-TIMEZONE, otherwise the pack's zone. */
  readonly floatingZone: Zone
  /** The zone in which the producer probably wrote the calendar. */
  readonly producerZone: Zone
  readonly packZone: Zone
  private readonly definitions: Map<string, Component>
  private readonly cache = new Map<string, Zone | undefined>()
  private readonly budget: StepBudget

  constructor(calendar: Component, timeZone: string, budget: StepBudget) {
    const packZone = findIanaZone(timeZone)
    if (!packZone) {
      throw new RangeError(`timeZone is not an IANA zone: ${timeZone}`)
    }
    this.budget = budget
    this.definitions = new Map(
      calendar.children
        .filter(({ name }) => name === 'VTIMEZONE')
        .map((definition) => [readText(definition, 'TZID').toLowerCase(), definition]),
    )
    const declaredZone = this.findZone(readText(calendar, 'X-WR-TIMEZONE'))
    const [firstDefinedId = ''] = this.definitions.keys()
    this.packZone = packZone
    this.floatingZone = declaredZone ?? packZone
    this.producerZone = declaredZone ?? this.findZone(firstDefinedId) ?? packZone
  }

  findZone(tzid: string): Zone | undefined {
    if (tzid !== '' && !this.cache.has(tzid)) {
      this.cache.set(tzid, this.resolveZone(tzid.trim().toLowerCase()))
    }
    return this.cache.get(tzid)
  }

  private resolveZone(name: string): Zone | undefined {
    this.budget.startRule()
    this.budget.consumeSteps(STEPS_PER_ZONE_LOOKUP)
    const definition = this.definitions.get(name)
    const definedZone = definition && createDefinedZone(definition, this.budget)
    if (definedZone && AMBIGUOUS_ZONE_NAMES.includes(name)) {
      return definedZone
    }
    return (
      findIanaZone(name) ??
      definedZone ??
      findWindowsZone(name) ??
      findZoneByLocation(name) ??
      findZoneByOffset(name)
    )
  }
}

function findIanaZone(name: string | undefined): Zone | undefined {
  // moment-timezone looks names up in a plain object, where "constructor" also exists.
  const zone = name && !(name in Object.prototype) ? moment.tz.zone(name) : null
  return zone ? createIanaZone(zone) : undefined
}

/** Consecutive lookups are close in time, so each search starts from the previous result. */
function createIanaZone({ offsets, untils }: moment.MomentZone): Zone {
  const offsetsMs = offsets.map((minutesWest) => -minutesWest * MINUTE_MS)
  let index = 0
  return {
    getOffsetMs(instantMs) {
      while (instantMs >= untils[index]!) {
        index += 1
      }
      while (index > 0 && instantMs < untils[index - 1]!) {
        index -= 1
      }
      return offsetsMs[index]!
    },
  }
}

function findWindowsZone(name: string): Zone | undefined {
  const entry = windowsZones.find(({ windowsName }) => windowsName.toLowerCase() === name)
  return findIanaZone(entry?.ianaName)
}

/** Reads "(UTC-05:00) Eastern Time (US & Canada)" and "/mozilla.org/1/America/New_York". */
function findZoneByLocation(name: string): Zone | undefined {
  const ianaNames = name
    // "(East)" alone would match Brazil/East.
    .replace('indiana (east)', 'indianapolis')
    .split(/[,/()]/, 12)
    .map((part) => part.replace(/ (standard |daylight )?time\b.*/, '').trim())
    .filter(Boolean)
    .map((location) => `/${location.replaceAll(' ', '_')}`)
    .flatMap((suffix) => moment.tz.names().filter((iana) => iana.toLowerCase().endsWith(suffix)))
  // The signs of Etc/GMT+5 and its like are inverted.
  return findIanaZone(ianaNames.filter((ianaName) => !ianaName.startsWith('Etc/GMT')).at(-1))
}

function findZoneByOffset(name: string): Zone | undefined {
  const offsetMs = parseOffsetMs(name.replace(/^\(?(utc|gmt) ?/, ''))
  return offsetMs === undefined ? undefined : createFixedZone(offsetMs)
}
