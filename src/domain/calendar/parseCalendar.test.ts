import {
  encodeCalendar,
  formatCalendar,
  formatCentralZone,
  formatComponent,
  formatEvent,
  TEST_WINDOW,
} from '../../../test/support/calendars'
import { MAX_IMPORT_BYTES } from '../limits'
import { parseCalendar, readCalendar } from './parseCalendar'

const START = 'DTSTART;TZID=America/Chicago:20270302T183000'
const WEEKLY_SERIES = ['UID:a', 'SUMMARY:Den', START, 'RRULE:FREQ=WEEKLY;COUNT=3']
const WEEKLY_STARTS = ['2027-03-03T00:30:00Z', '2027-03-10T00:30:00Z', '2027-03-16T23:30:00Z']
const SECOND_OCCURRENCE = 'RECURRENCE-ID;TZID=America/Chicago:20270309T183000'

function parseText(text: string) {
  return parseCalendar(new TextEncoder().encode(text), TEST_WINDOW)
}

async function parseEvent(...lines: string[]) {
  return (await parseText(formatCalendar(formatEvent(...lines))))[0]
}

async function listStarts(...components: string[]) {
  return (await parseText(formatCalendar(...components))).map(({ start }) => start)
}

describe('content lines', () => {
  const text = formatCalendar(formatEvent(START, 'SUMMARY:Pack\r\n  Night'))

  test.each([
    ['LF line endings', text.replaceAll('\r\n', '\n')],
    ['CR line endings', text.replaceAll('\r\n', '\r')],
    ['doubled line endings', text.replaceAll('\r\n', '\r\r\n')],
    ['tab folding', text.replace('\r\n ', '\r\n\t')],
    ['a byte order mark', `\ufeff${text}`],
    ['lowercase names', text.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a missing END:VEVENT', text.replace('END:VEVENT', '')],
    ['a malformed parameter', text.replace('SUMMARY', 'SUMMARY;UTF-8')],
    ['a preceding calendar', `${formatCalendar()}\r\n${text}`],
  ])('reads a file with %s', async (_name, variant) => {
    expect(await parseText(variant)).toMatchObject([{ title: 'Pack Night' }])
  })

  test('joins a character that a fold splits', async () => {
    const bytes = [...encodeCalendar(formatEvent(START, 'SUMMARY:Piñata'))]
    bytes.splice(bytes.indexOf(0xc3) + 1, 0, 0x0d, 0x0a, 0x20)

    expect(await parseCalendar(new Uint8Array(bytes), TEST_WINDOW)).toMatchObject([
      { title: 'Piñata' },
    ])
  })

  test('ignores the properties of an alarm', async () => {
    const event = await parseEvent(
      START,
      formatComponent('VALARM', 'SUMMARY:Alarm'),
      'SUMMARY:Hike',
    )

    expect(event.title).toBe('Hike')
  })
})

describe('text', () => {
  test.each([
    [
      'unescaped line breaks',
      'Meet here.\nEnd: 5 pm\nBring water',
      'Meet here.\nEnd: 5 pm\nBring water',
    ],
    [
      'HTML',
      '<p>A&nbsp\\;<b>dish</b></p><a href="https://a.example/?x&amp\\;y">Form</a>',
      'A dish\nForm (https://a.example/?x&y)',
    ],
    [
      'angle brackets in plain text',
      'Ask <a@pack.example> if age < 7',
      'Ask <a@pack.example> if age < 7',
    ],
  ])('reads a description with %s', async (_name, description, expected) => {
    expect((await parseEvent(START, `DESCRIPTION:${description}`)).notes).toBe(expected)
  })

  test.each([
    ['SUMMARY', 'title'],
    ['LOCATION', 'location'],
  ])('decodes HTML entities in %s', async (name, field) => {
    const event = await parseEvent(START, `${name}:Ben &amp\\; Jo&#8217\\;s B&B`)

    expect(event[field]).toBe('Ben & Jo’s B&B')
  })

  test("clears Scoutbook's placeholder location", async () => {
    expect((await parseEvent(START, 'LOCATION:location was not specified')).location).toBe('')
  })

  test.each(['PRIVATE', 'CONFIDENTIAL'])('marks CLASS:%s as private', async (value) => {
    expect((await parseEvent(START, `CLASS:${value}`)).isPrivate).toBe(true)
  })
})

describe('time zones', () => {
  test.each([
    ['America/New_York', '16:00'],
    ['Pacific Standard Time', '19:00'],
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '16:00'],
    ['"(UTC-05:00) Indiana (East)"', '16:00'],
    ['(UTC-07:00) Arizona', '19:00'],
    ['/mozilla.org/20050126_1/America/Denver', '18:00'],
    ['GMT-0300', '15:00'],
  ])('resolves the undefined TZID %s', async (tzid, expectedTime) => {
    const event = await parseEvent(`DTSTART;TZID=${tzid}:20270710T120000`)

    expect(event.start).toBe(`2027-07-10T${expectedTime}:00Z`)
  })

  test('prefers the IANA zone to a VTIMEZONE of that name', async () => {
    const event = formatEvent('DTSTART;TZID=America/Chicago:20270710T120000')

    expect(await listStarts(formatCentralZone('America/Chicago', 2030), event)).toEqual([
      '2027-07-10T17:00:00Z',
    ])
  })

  test.each(['Customized', 'EST'])(
    'follows the daylight saving of a VTIMEZONE named %s',
    async (tzid) => {
      const series = formatEvent(...WEEKLY_SERIES).replace('America/Chicago', tzid)

      expect(await listStarts(series, formatCentralZone(tzid, 1601))).toEqual(WEEKLY_STARTS)
    },
  )

  test.each([
    ['X-WR-TIMEZONE', 'X-WR-TIMEZONE:America/Denver', '2027-07-10T18:00:00Z'],
    ["the pack's zone", '', '2027-07-10T17:00:00Z'],
  ])('reads a floating time in %s', async (_name, header, expected) => {
    expect(await listStarts(header, formatEvent('DTSTART:20270710T120000'))).toEqual([expected])
  })

  test.each([
    ['skipped', '20270314T023000', '2027-03-14T08:30:00Z'],
    ['repeated', '20271107T013000', '2027-11-07T06:30:00Z'],
  ])('gives a %s time the offset before the transition', async (_name, value, expected) => {
    expect((await parseEvent(`DTSTART:${value}`)).start).toBe(expected)
  })
})

test("reads Outlook's flagged midnights as an all-day event", async () => {
  const event = await parseEvent(
    'DTSTART;TZID=Eastern Standard Time:20271106T000000',
    'DTEND;TZID=Eastern Standard Time:20271108T000000',
    'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
  )

  expect(event).toMatchObject({ isAllDay: true, start: '2027-11-06', end: '2027-11-08' })
})

describe('ends', () => {
  test.each([
    ['a date without an end', ['DTSTART:20270313'], '2027-03-14'],
    [
      'a date that ends on itself',
      ['DTSTART;TZID=Asia/Tokyo:20270313', 'DTEND:20270313'],
      '2027-03-14',
    ],
    ['a time without an end', ['DTSTART:20270313T120000'], '2027-03-13T18:00:00Z'],
    [
      'an end before the start',
      ['DTSTART:20270313T120000', 'DTEND:20270313T010000'],
      '2027-03-13T18:00:00Z',
    ],
    [
      'a duration in calendar days',
      ['DTSTART:20270313T120000', 'DURATION:P1D'],
      '2027-03-14T17:00:00Z',
    ],
    [
      'a duration in exact hours',
      ['DTSTART:20270313T120000', 'DURATION:PT24H'],
      '2027-03-14T18:00:00Z',
    ],
  ])('reads %s', async (_name, lines, expected) => {
    expect((await parseEvent(...lines)).end).toBe(expected)
  })
})

describe('series', () => {
  test('treats repeated rules and dates as a set', async () => {
    const series = formatEvent(
      ...WEEKLY_SERIES,
      'RRULE:FREQ=WEEKLY;COUNT=3',
      'RDATE:20270303T003000Z',
    )

    expect(await listStarts(series)).toEqual(WEEKLY_STARTS)
  })

  test('includes the local day of a date in UNTIL', async () => {
    expect(await listStarts(formatEvent(START, 'RRULE:FREQ=WEEKLY;UNTIL=20270316'))).toEqual(
      WEEKLY_STARTS,
    )
  })

  test('ends an all-day series on the local day whose last second UNTIL gives in UTC', async () => {
    const series = formatEvent('DTSTART:20270302', 'RRULE:FREQ=WEEKLY;UNTIL=20270309T055959Z')

    expect(await listStarts(series)).toEqual(['2027-03-02'])
  })

  test('reaches a checkpoint after each rule', async () => {
    const onCheckpoint = jest.fn(async () => {})
    const bytes = encodeCalendar(...Array(10).fill(formatEvent(START, 'RRULE:FREQ=WEEKLY')))

    await parseCalendar(bytes, { ...TEST_WINDOW, onCheckpoint })

    expect(onCheckpoint.mock.calls.length).toBeGreaterThanOrEqual(10)
  })

  test.each(['20270309', '20270309T183000', '20270310T003000Z'])(
    'omits EXDATE:%s',
    async (value) => {
      expect(await listStarts(formatEvent(...WEEKLY_SERIES, `EXDATE:${value}`))).toEqual([
        WEEKLY_STARTS[0],
        WEEKLY_STARTS[2],
      ])
    },
  )

  test('omits the day of an all-day series whose local midnight is given in UTC', async () => {
    const series = formatEvent(
      'DTSTART:20270301',
      'RRULE:FREQ=DAILY;COUNT=2',
      'EXDATE:20270301T230000Z',
    )

    expect(await listStarts('X-WR-TIMEZONE:Europe/Berlin', series)).toEqual(['2027-03-01'])
  })

  test('keeps the original date of a moved occurrence', async () => {
    const override = formatEvent('UID:a', SECOND_OCCURRENCE, 'DTSTART:20270311T120000Z')

    expect(await parseText(formatCalendar(override, formatEvent(...WEEKLY_SERIES)))).toMatchObject([
      { recurrenceId: '2027-03-02' },
      { recurrenceId: '2027-03-09', start: '2027-03-11T12:00:00Z' },
      { recurrenceId: '2027-03-16' },
    ])
  })

  test('reads an override of another UID as a separate event', async () => {
    const override = formatEvent('UID:b', SECOND_OCCURRENCE, 'DTSTART:20270411T120000Z')

    expect(await listStarts(formatEvent(...WEEKLY_SERIES), override)).toEqual([
      ...WEEKLY_STARTS,
      '2027-04-11T12:00:00Z',
    ])
  })

  test('moves later occurrences with RANGE=THISANDFUTURE', async () => {
    const override = formatEvent(
      'UID:a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270309T183000',
      'DTSTART:20270309T170000',
    )

    expect(await listStarts(formatEvent(...WEEKLY_SERIES), override)).toEqual([
      WEEKLY_STARTS[0],
      '2027-03-09T23:00:00Z',
      '2027-03-16T22:00:00Z',
    ])
  })

  test('omits a canceled occurrence', async () => {
    const override = formatEvent('UID:a', SECOND_OCCURRENCE, 'STATUS:CANCELLED')

    expect(await listStarts(formatEvent(...WEEKLY_SERIES), override)).toEqual([
      WEEKLY_STARTS[0],
      WEEKLY_STARTS[2],
    ])
  })

  test('omits a canceled series with its overrides', async () => {
    const series = formatEvent(...WEEKLY_SERIES, 'STATUS:CANCELLED')

    expect(await listStarts(series, formatEvent('UID:a', SECOND_OCCURRENCE))).toEqual([])
  })
})

describe('EXRULE', () => {
  test.each([
    ['the starts that it yields', 'FREQ=MONTHLY;BYDAY=2TU', [0, 2]],
    ['DTSTART if that fits the rule', 'FREQ=WEEKLY;INTERVAL=2', [1]],
    [
      'COUNT starts, not counting a DTSTART that does not fit',
      'FREQ=MONTHLY;BYDAY=2TU,3TU;COUNT=1',
      [0, 2],
    ],
  ])('omits %s', async (_name, rule, expectedIndexes) => {
    expect(await listStarts(formatEvent(...WEEKLY_SERIES, `EXRULE:${rule}`))).toEqual(
      expectedIndexes.map((index) => WEEKLY_STARTS[index]),
    )
  })

  test('is subject to the step limit', async () => {
    await expect(parseEvent(...WEEKLY_SERIES, 'EXRULE:FREQ=SECONDLY')).rejects.toMatchObject({
      reason: 'tooComplex',
    })
  })
})

test.each([
  ['event', [formatEvent('UID:a', START, 'STATUS:CANCELLED')], ['']],
  [
    'occurrence',
    [formatEvent(...WEEKLY_SERIES), formatEvent('UID:a', SECOND_OCCURRENCE, 'STATUS:CANCELLED')],
    ['2027-03-09'],
  ],
  [
    'series with an override',
    [formatEvent(...WEEKLY_SERIES, 'STATUS:CANCELLED'), formatEvent('UID:a', SECOND_OCCURRENCE)],
    ['2027-03-02', '2027-03-09', '2027-03-16'],
  ],
])('reports a canceled %s', async (_name, components, expectedRecurrenceIds) => {
  const { canceledEvents } = await readCalendar(encodeCalendar(...components), TEST_WINDOW)

  expect(canceledEvents.map(({ recurrenceId }) => recurrenceId)).toEqual(expectedRecurrenceIds)
})

describe('revisions of one UID', () => {
  function formatRevision(sequence: number, title: string, day: string, ...lines: string[]) {
    const start = `DTSTART:202703${day}`
    return formatEvent('UID:a', `SEQUENCE:${sequence}`, `SUMMARY:${title}`, start, ...lines)
  }

  const derby = formatRevision(2, 'Derby', '06')

  test.each([
    ['date', formatRevision(10, 'Derby', '13'), ['2027-03-13']],
    ['title', formatRevision(3, 'Race', '06'), ['2027-03-06']],
    ['date and a longer title', formatRevision(3, 'Derby (postponed)', '13'), ['2027-03-13']],
    ['status', formatRevision(3, 'Derby', '06', 'STATUS:CANCELLED'), []],
  ])('keeps only the higher SEQUENCE, which has a new %s', async (_name, revision, expected) => {
    expect(await listStarts(revision, derby)).toEqual(expected)
  })

  test('keeps an event with another title and date', async () => {
    expect(await listStarts(derby, formatRevision(3, 'Picnic', '13'))).toHaveLength(2)
  })

  test('keeps every event if two distinct ones have one SEQUENCE', async () => {
    const laterRaces = [formatRevision(2, 'Derby', '13'), formatRevision(3, 'Derby', '20')]

    expect(await listStarts(derby, ...laterRaces)).toHaveLength(3)
  })
})

test.each([
  ['drops an exact repeat', ['UID:a', 'SUMMARY:Hike'], 1],
  ['keeps different events that share a UID', ['UID:a', 'SUMMARY:Picnic'], 2],
  ['keeps equal events that have different UIDs', ['UID:b', 'SUMMARY:Hike'], 2],
])('%s', async (_name, lines, expectedCount) => {
  const starts = await listStarts(
    formatEvent(START, 'UID:a', 'SUMMARY:Hike'),
    formatEvent(START, ...lines),
  )

  expect(starts).toHaveLength(expectedCount)
})

test.each([
  ['skippedEvent', ['DTSTART:20270230T120000']],
  ['skippedEvent', [START, 'RRULE:FREQ=FORTNIGHTLY']],
  ['unknownZone', ['DTSTART;TZID=Camp Time:20270302T183000']],
  ['corruptText', [START, 'LOCATION:Caf\ufffd']],
])('warns of %s for %j', async (kind, lines) => {
  const { warnings } = await readCalendar(encodeCalendar(formatEvent(...lines)), TEST_WINDOW)

  expect(warnings).toMatchObject([{ kind }])
})

test.each([
  ['empty', ' \r\n'],
  ['webPage', '<!DOCTYPE html><title>Sign in</title>'],
  ['archive', 'PK\x03\x04'],
  ['encoding', [...formatCalendar()].join('\0')],
  ['notCalendar', 'Subject,Start Date'],
  ['truncated', formatCalendar(formatEvent(START)).replace('END:VCALENDAR', '')],
  ['tooLarge', ' '.repeat(MAX_IMPORT_BYTES + 1)],
  ['tooComplex', formatCalendar(formatEvent(START, 'RRULE:FREQ=SECONDLY'))],
  ['tooManyEvents', formatCalendar(formatEvent(START, 'RRULE:FREQ=HOURLY;BYMINUTE=0,30'))],
])('rejects with the reason %s', async (reason, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ reason })
})
