import { buildChecklistColumn } from '../../../dev/seeding/checklists'
import { buildHousehold } from '../../../dev/seeding/households'
import { buildAwardItem, buildBlocks, buildMeeting } from '../../../dev/seeding/records'
import { buildRsvpValues } from '../../../dev/seeding/responses'
import { buildTrip } from '../../../test/support/campouts'
import { buildRosterScout } from '../../../test/support/dens'
import { createClockFormat } from '../../domain/time/formatting'
import { createFamilyAgendaDocument, createLeaderAgendaDocument } from './agendaDocument'
import { createPacketDocument, type PacketSource } from './packetDocument'
import { createPosterDocument } from './posterDocument'

const MARKUP = '<marquee>'
const ESCAPED_MARKUP = '&lt;marquee&gt;'
const clock = createClockFormat(false)

function buildFamilies(replies, columns = []) {
  return { columns, formatDens: () => 'Wolf', replies }
}

function buildReply(householdValues, rsvpValues = {}) {
  return { household: buildHousehold(householdValues), rsvp: buildRsvpValues(rsvpValues) }
}

function renderPacket(values: Partial<PacketSource>) {
  return createPacketDocument({
    ...buildTrip(0),
    clock,
    eventTimesText: '',
    families: buildFamilies([]),
    headcount: undefined,
    packName: '',
    sheets: [],
    timeZone: 'America/Chicago',
    ...values,
  }).markup
}

/** Puts `leaderText` in every field that only leaders may see. */
function buildAgendaSource(title: string, leaderText: string) {
  const meeting = buildMeeting({ notes: leaderText, title })
  const scout = buildRosterScout({ den: leaderText, firstName: leaderText })
  const blocks = buildBlocks(meeting, [{ notes: leaderText, presenter: leaderText, title }])
  const awards = [buildAwardItem({ award: leaderText, scoutId: scout.id })]
  return { awards, blocks, clock, meeting, scouts: [scout] }
}

test('the packet escapes markup in every field', () => {
  const { campout, event, gear } = buildTrip(1)

  const markup = renderPacket({
    campout: { ...campout, destination: MARKUP, drivers: [MARKUP], emergencyContactRole: MARKUP },
    event: { canceledAt: event.start, cancelReason: MARKUP, title: MARKUP },
    eventTrip: { depart: event.start, destination: `Camp ${MARKUP}`, return: event.end },
    families: buildFamilies(
      [buildReply({ memberNames: [MARKUP] })],
      [buildChecklistColumn({ name: MARKUP })],
    ),
    gear: [{ ...gear[0], assignee: MARKUP, name: MARKUP }],
    packName: MARKUP,
    sheets: [{ cap: 2, claims: [{ displayName: MARKUP }], item: MARKUP }],
  })

  expect(markup).toContain(ESCAPED_MARKUP)
  expect(markup).not.toContain(MARKUP)
})

test('the agenda escapes markup in every field', () => {
  const { markup } = createLeaderAgendaDocument(buildAgendaSource(MARKUP, MARKUP), MARKUP)

  expect(markup).toContain(ESCAPED_MARKUP)
  expect(markup).not.toContain(MARKUP)
})

const POSTER_SOURCE = {
  appLinkOrigin: 'https://denlight.example',
  inviteCode: 'K7MX4QPA',
  pack: { name: MARKUP, number: MARKUP },
}

test('a poster in both languages has both sets of steps and one QR code', () => {
  const { markup } = createPosterDocument(POSTER_SOURCE, ['en', 'es'])

  expect(markup.match(/<svg|Join a pack|Unirse a un pack/g)).toEqual([
    '<svg',
    'Join a pack',
    'Unirse a un pack',
  ])
})

test('the poster escapes markup in every field', () => {
  const { markup } = createPosterDocument(POSTER_SOURCE, ['en', 'es'])

  expect(markup).toContain(ESCAPED_MARKUP)
  expect(markup).not.toContain(MARKUP)
})

test('the families agenda has no notes, presenters or awards', () => {
  const { markup } = createFamilyAgendaDocument(buildAgendaSource('Relay', 'Private'), '')

  expect(markup).toContain('Relay')
  expect(markup).not.toContain('Private')
})

test('the leaders agenda draws a diagram in place of the line that names it', () => {
  const { markup } = createLeaderAgendaDocument(
    { ...buildAgendaSource('Knots', ''), meeting: buildMeeting({ notes: 'Diagram: square knot' }) },
    '',
  )

  expect(markup).toContain('class="diagram"')
  expect(markup).not.toContain('Diagram: square knot')
})

test('the packet shows the departure in the time zone of the pack', () => {
  const campout = { ...buildTrip(0).campout, depart: '2027-01-23T01:30:00.000Z' }

  expect(renderPacket({ campout })).toContain('Fri, Jan 22, 2027\u00a0· 7:30 PM')
})

test('the packet omits the heading of an empty section', () => {
  expect(renderPacket({ sheets: [] })).not.toContain('Sign-ups')
})

test('a long gear list repeats its assignee', () => {
  const gear = buildTrip(40).gear.map((item) => ({ ...item, assignee: 'Maria' }))

  expect(renderPacket({ gear })).toContain('Maria\u00a0· 40 items (continued)')
})

test("the packet prints the event's current location", () => {
  const trip = buildTrip(0, { location: 'Camp Birch, 12 Lake Road' })

  expect(renderPacket(trip)).toContain('12 Lake Road')
})

test('the packet warns of a destination that the event has changed since', () => {
  const campout = { ...buildTrip(0).campout, baseDestination: 'Camp Oak', destination: 'Oak gate' }

  expect(renderPacket({ campout })).toMatch(/Check the destination.*410 Ridge Road/)
})

test('the packet lists the families that are going, with their counts', () => {
  const families = buildFamilies([
    buildReply({ memberNames: ['Chris Okafor', 'Ada Okafor'] }),
    buildReply({ memberNames: ['Dana Wu'] }, { answer: 'no' }),
  ])

  const markup = renderPacket({ families })

  expect(markup).toMatch(/Chris &amp; Ada Okafor.*2 adults, 2 scouts, 1 sibling\u00a0· Wolf/s)
  expect(markup).not.toContain('Dana Wu')
})

test("the packet prints a family's checks", () => {
  const columns = [['paid'], []].map((checkedHouseholdIds) =>
    buildChecklistColumn({ checkedHouseholdIds }),
  )

  const markup = renderPacket({ families: buildFamilies([buildReply({ id: 'paid' })], columns) })

  const cells = markup.match(/<div class="check-cell">.*?<\/div>/gs)
  expect(cells.map((cell) => cell.includes('<path'))).toEqual([true, false])
})

test("the packet prints neither a family's phone number nor its answer to the question", () => {
  const profile = { name: 'Rosa Ibarra', phoneNumber: 'Private' }
  const families = buildFamilies([buildReply({ profile }, { questionAnswer: 'Private' })])

  const markup = renderPacket({ families })

  expect(markup).toContain('Rosa Ibarra')
  expect(markup).not.toContain('Private')
})
