import { buildAwardItem, buildBlocks, buildMeeting } from '../../../dev/seeding/records'
import { buildRosterScout } from '../../../test/support/dens'
import { summarizeMeeting } from '../../domain/live/summary'
import { createClockFormat } from '../../domain/time/formatting'
import { formatFamilyAgenda, formatLeaderAgenda, formatPresenterSheet } from './agendaText'
import { formatFamilySummary, formatLeaderSummary } from './summaryText'

const meeting = buildMeeting({ date: '2027-01-19', notes: 'Door code 4411' })
const scout = buildRosterScout()
const source = {
  awards: [buildAwardItem({ scoutId: scout.id })],
  blocks: buildBlocks(meeting, [
    { minutes: 5, notes: 'Dim the lights', presenter: 'Dave', title: 'Flags' },
    { minutes: 20, notes: 'Bring rope', presenter: 'Maria', title: 'Relay' },
    { minutes: 5, presenter: 'dave ', title: 'Closing' },
  ]),
  clock: createClockFormat(false),
  meeting,
  scouts: [scout],
}

test('the families agenda has no notes, presenters or scouts', () => {
  expect(formatFamilyAgenda(source)).toBe(`January Pack Night
Tuesday, January 19 · 6:30–7:00 PM

6:30 Flags
6:35 Relay
6:55 Closing`)
})

test('the families summary has no notes, presenters or scouts', () => {
  expect(formatFamilySummary(source)).toBe(`January Pack Night
Tuesday, January 19

Here's what we did:
• Flags
• Relay
• Closing

Thanks for coming!`)
})

test.each([
  '6:35 Relay · 20 min · Maria\nBring rope',
  '• Ava R. (Wolf): Paws on the Path',
  'Door code 4411',
])('the leaders agenda contains %j', (expected) => {
  expect(formatLeaderAgenda(source)).toContain(expected)
})

test('the leaders summary lists the pending awards', () => {
  const summary = summarizeMeeting({ ...source, lastRun: null, timeZone: 'UTC' })

  expect(formatLeaderSummary(source, summary)).toContain('Still to give (1):\n• Ava R.')
})

test('a presenter sheet has only the blocks of that presenter, in any spelling', () => {
  expect(formatPresenterSheet(source, 'Dave')).toBe(`January Pack Night
Tuesday, January 19 · 6:30–7:00 PM

Dave, here are your 2 parts:

6:30–6:35 PM Flags
Dim the lights

6:55–7:00 PM Closing`)
})
