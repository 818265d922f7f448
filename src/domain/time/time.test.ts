import packageData from 'moment-timezone/data/packed/latest.json'

import { listMonthWeeks } from './localTime'
import { moment } from './moment'

const RANGE_START_MS = Date.UTC(1970, 0)
const RANGE_END_MS = Date.UTC(2051, 0)

/** Each change of offset within the range, as its time and the offsets before and after it. */
function listTransitions({ offsets, untils }) {
  return untils
    .map((untilMs, index) => [untilMs, offsets[index], offsets[index + 1]])
    .filter(([untilMs]) => untilMs >= RANGE_START_MS && untilMs < RANGE_END_MS)
}

describe('the generated zone data', () => {
  test("has the installed package's rules from 1970 to 2050", () => {
    for (const zone of packageData.zones.map((packedZone) => moment.tz.unpack(packedZone))) {
      expect([zone.name, listTransitions(moment.tz.zone(zone.name))]).toEqual([
        zone.name,
        listTransitions(zone),
      ])
    }
  })

  test('has every alias of a zone', () => {
    const aliases = packageData.links.map((link) => link.split('|')[1])

    expect(aliases.filter((alias) => moment.tz.zone(alias) === null)).toEqual([])
  })
})

test.each([
  ['2026-02-01', 4, '2026-02-01', '2026-02-28'],
  ['2027-03-01', 5, '2027-02-28', '2027-04-03'],
  ['2027-01-01', 6, '2026-12-27', '2027-02-06'],
])(
  'the month of %s spans %i weeks, from %s to %s',
  (monthStart, weekCount, firstDate, lastDate) => {
    const weeks = listMonthWeeks(monthStart)

    expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstDate, lastDate])
  },
)
