import { buildEvent } from '../../../dev/seeding/records'
import { buildDatedDen } from '../../../test/support/dens'
import { buildEntries } from '../../domain/calendar/calendarEntries'
import {
  DRAFT_KINDS,
  DRAFT_TEMPLATES,
  type DraftValues,
  isFieldRequired,
} from '../../domain/drafts/draftTemplates'
import { MAX_DEN_LENGTH, MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits'
import { createClockFormat } from '../../domain/time/formatting'
import { runInLanguage } from '../../global/translations/i18n'
import { formatDraft, formatDraftVersions } from './draftText'
import { buildEventValues } from './eventValues'
import { formatWeekAgenda } from './weekText'

const VALUES: DraftValues = {
  agenda: 'A hike on Sunday',
  date: 'Saturday, January 23',
  denName: '',
  details: 'Bring your car.',
  eventName: 'Pinewood Derby',
  highlight: 'We raced 40 cars.',
  inviteLink: 'https://denlight.example/join/K7MX4QPA',
  location: 'School gym',
  packingList: 'Flashlight',
  packNumber: '214',
  reason: 'Snow',
  senderName: 'Maria',
  tasks: 'Track setup',
}
const BLANK_OPTIONAL_VALUES = {
  details: ' ',
  highlight: ' ',
  inviteLink: ' ',
  packingList: '\n',
  reason: ' ',
  senderName: ' ',
}
const BLANK_EVENT = { date: '', eventName: '', location: '' }

function buildSource(eventFields: Parameters<typeof buildEvent>[0], dens = []) {
  const event = buildEvent(eventFields)
  const [entry] = buildEntries([event], [], 'America/Chicago')
  return { dens, entry, event, openJobs: [] }
}

function buildValues(...parameters: Parameters<typeof buildSource>) {
  return buildEventValues(buildSource(...parameters), createClockFormat(false))
}

describe.each(DRAFT_KINDS)('the %s draft', (kind) => {
  test.each(DRAFT_TEMPLATES[kind].eventFields)('includes the value of %s', (field) => {
    expect(formatDraft(kind, VALUES)).toContain(VALUES[field])
  })

  test('includes the invite link exactly if its form shows it', () => {
    expect(formatDraft(kind, VALUES).includes(VALUES.inviteLink)).toBe(
      DRAFT_TEMPLATES[kind].hasInviteLink,
    )
  })

  test('omits the invite link from a post', () => {
    expect(formatDraft(kind, VALUES, { isPost: true })).not.toContain(VALUES.inviteLink)
  })

  test('omits the paragraphs of blank optional values', () => {
    expect(formatDraft(kind, { ...VALUES, ...BLANK_OPTIONAL_VALUES })).not.toMatch(
      /Denlight|\{\{|:\s*\n\n|\n\s*\n\s*\n|\s$/,
    )
  })
})

test.each([
  [['en'], 'Hi Pack 214 families,'],
  [['en', 'es'], '(En español más abajo)'],
] as const)('a draft in %j starts with "%s"', (languages, expectedLine) => {
  const versions = languages.map((language) => ({ language, values: VALUES }))

  const text = formatDraftVersions('reminder', versions, { isPost: true })

  expect(text.split('\n')[0]).toBe(expectedLine)
})

test('a welcome without an event has no date or location line', () => {
  expect(formatDraft('welcome', { ...VALUES, ...BLANK_EVENT })).not.toMatch(/When:|Where:/)
})

test.each([
  ['', false],
  ['Pack Night', true],
])('a welcome with the event name "%s" requires a date: %s', (eventName, expected) => {
  expect(isFieldRequired('welcome', 'date', { ...VALUES, ...BLANK_EVENT, eventName })).toBe(
    expected,
  )
})

test('gives each line of a list one bullet', () => {
  expect(formatDraft('volunteers', { ...VALUES, tasks: '- Snacks\n\nCleanup' })).toContain(
    ':\n• Snacks\n• Cleanup\n\n',
  )
})

test('keeps template syntax in a value as text', () => {
  const eventName = 'Blue & Gold $& {{location}} $t(common.add)'

  expect(formatDraft('reminder', { ...VALUES, eventName })).toContain(eventName)
})

test.each([
  ['23T15', '23T18', false, 'Saturday, January 23, 9:00 AM–12:00 PM'],
  ['23T00', '24T00', true, 'Saturday, January 23'],
  ['23T00', '25T00', true, 'Saturday, January 23 to Sunday, January 24'],
  ['23T00', '24T17', false, 'Friday, January 22 at 6:00 PM to Sunday, January 24 at 11:00 AM'],
])('formats the date of an event from %s to %s UTC', (start, end, isAllDay, expected) => {
  const times = { start: `2027-01-${start}:00:00.000Z`, end: `2027-01-${end}:00:00.000Z`, isAllDay }

  expect(buildValues(times).date).toBe(expected)
})

test.each([
  ['Den Meeting', 'Den Meeting (Wolf)'],
  ['Wolf Den Meeting', 'Wolf Den Meeting'],
])("names a den's event titled %s as %s", (title, expected) => {
  expect(buildValues({ title }, [buildDatedDen('Wolf')]).eventName).toBe(expected)
})

test("reads no value from the leaders' notes", () => {
  expect(JSON.stringify(buildValues({ notes: 'Door code 4411' }))).not.toContain('4411')
})

describe('"This week"', () => {
  const times = { start: '2027-01-23T15:00:00.000Z', end: '2027-01-23T18:00:00.000Z' }
  const source = {
    ...buildSource({ ...times, location: 'Gym', title: 'Derby' }),
    openJobs: [{ openCount: 2 }, { openCount: 1 }],
  }

  function formatAgenda(eventCount: number, languageCount = 1) {
    const deadlines = Array(eventCount).fill({ date: '2027-01-20', source })
    return formatWeekAgenda(
      { deadlines, sources: Array(eventCount).fill(source) },
      createClockFormat(false),
      languageCount,
    )
  }

  test('lists the events, deadlines and open spots', () => {
    expect(formatAgenda(1).match(/^• .*/gm)).toEqual([
      '• Sat, Jan 23, 9:00 AM: Derby\u00a0· Gym',
      '• Derby: reply by Wed, Jan 20',
      '• Derby: 3 spots open',
    ])
  })

  test.each([[['en']], [['es']], [['en', 'es']]])('fits in one post in %j', (languages) => {
    const names = {
      denName: `Arrow of Light ${'x'.repeat(MAX_DEN_LENGTH)}`,
      senderName: 'x'.repeat(MAX_NAME_LENGTH),
    }
    const versions = languages.map((language) => {
      const agenda = runInLanguage(language, () => formatAgenda(500, languages.length))
      return { language, values: { ...VALUES, ...names, agenda } }
    })

    const text = formatDraftVersions('week', versions, { isPost: true })

    expect(text.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH)
    expect(text).toMatch(/and \d+ more|y \d+ más/)
  })
})
