import { encodeCalendar, formatEvent } from '../../../../test/support/calendars'
import { parseCalendar } from '../parseCalendar'

const WINDOW = { timeZone: 'UTC', windowStart: '2027-01-01', windowEnd: '2029-01-01' }

async function listStarts(start: string, rule: string) {
  const bytes = encodeCalendar(formatEvent(`DTSTART:${start}`, `RRULE:${rule}`))
  return (await parseCalendar(bytes, WINDOW)).map((event) => event.start)
}

test.each([
  ['FREQ=DAILY;INTERVAL=10;COUNT=3', '20261225', ['2027-01-04', '2027-01-14']],
  [
    'FREQ=WEEKLY;INTERVAL=2;COUNT=3;BYDAY=TU,SU;WKST=MO',
    '20270105',
    ['2027-01-05', '2027-01-10', '2027-01-19'],
  ],
  [
    'FREQ=WEEKLY;INTERVAL=2;COUNT=3;BYDAY=TU,SU;WKST=SU',
    '20270105',
    ['2027-01-05', '2027-01-17', '2027-01-19'],
  ],
  ['FREQ=WEEKLY;INTERVAL=2;UNTIL=20270131', '20260106', ['2027-01-05', '2027-01-19']],
  ['FREQ=MONTHLY;COUNT=3', '20270131', ['2027-01-31', '2027-03-31', '2027-05-31']],
  ['FREQ=MONTHLY;COUNT=3;BYDAY=1TU,-1FR', '20270105', ['2027-01-05', '2027-01-29', '2027-02-02']],
  ['FREQ=MONTHLY;COUNT=2;BYMONTHDAY=-1', '20270131', ['2027-01-31', '2027-02-28']],
  [
    'FREQ=MONTHLY;COUNT=2;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
    '20270129',
    ['2027-01-29', '2027-02-26'],
  ],
  ['FREQ=YEARLY', '19100208', ['2027-02-08', '2028-02-08']],
  ['FREQ=YEARLY', '20240229', ['2028-02-29']],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '20261126', ['2027-11-25', '2028-11-23']],
  ['FREQ=YEARLY;BYWEEKNO=1;BYDAY=MO', '20270104', ['2027-01-04', '2028-01-03']],
  ['FREQ=YEARLY;BYYEARDAY=60', '20270301', ['2027-03-01', '2028-02-29']],
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', '20260101', []],
  ['freq=weekly; count=2;BYDAY=;', '20270105', ['2027-01-05', '2027-01-12']],
  [
    'FREQ=HOURLY;INTERVAL=20;COUNT=2',
    '20270105T091500Z',
    ['2027-01-05T09:15:00Z', '2027-01-06T05:15:00Z'],
  ],
  [
    'FREQ=DAILY;BYHOUR=14,9;COUNT=2',
    '20270105T091500Z',
    ['2027-01-05T09:15:00Z', '2027-01-05T14:15:00Z'],
  ],
])('expands %s from %s', async (rule, start, expected) => {
  expect(await listStarts(start, rule)).toEqual(expected)
})
