import { moment } from '../time/moment'

/** Returns `preferredZones`, then the other zones of every country in alphabetical order. */
export function listTimeZones(preferredZones: readonly string[]): string[] {
  const zones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country))
  return [...new Set([...preferredZones, ...zones.sort()])]
}
