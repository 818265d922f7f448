import 'moment-timezone/moment-timezone-utils'

import { writeFileSync } from 'node:fs'

import moment from 'moment-timezone'
import { WINDOWS_TO_IANA_MAP } from 'windows-iana'

// moment-timezone's own data runs from the 1800s to 2499, and takes five times the space.
const FIRST_YEAR = 1970
const LAST_YEAR = 2050
const DEFAULT_TERRITORY = '001'

function buildIanaData() {
  const zones = moment.tz.names().map((name) => moment.tz.zone(name)!)
  const bundle = { version: moment.tz.dataVersion, zones, links: [] }
  return {
    ...moment.tz.filterLinkPack(bundle, FIRST_YEAR, LAST_YEAR),
    countries: moment.tz
      .countries()
      .map((name) => moment.tz.packCountry({ name, zones: moment.tz.zonesForCountry(name) })),
  }
}

function listWindowsZones() {
  return WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(
    ({ iana, windowsName }) => ({ windowsName, ianaName: iana[0] }),
  )
}

function writeGeneratedFile(fileName: string, data: object): void {
  writeFileSync(`src/generated/${fileName}`, `${JSON.stringify(data, null, 2)}\n`)
}

writeGeneratedFile('ianaZones.json', buildIanaData())
writeGeneratedFile('windowsZones.json', listWindowsZones())
