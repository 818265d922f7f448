import { buildAwardItem, buildBlocks, buildMeeting } from '../../../dev/seeding/records'
import { buildFinishedRun, buildRun } from '../../../dev/seeding/runs'
import { buildRosterScout } from '../../../test/support/dens'
import { enterNextBlock, skipBlock, updateProgress } from '../../domain/live/liveRun'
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
Tuesday, January 19\u00a0· 6:30–7:00 PM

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
  '6:35 Relay\u00a0· 20 min\u00a0· Maria\nBring rope',
  '• Ava R. (Wolf): Paws on the Path',
  'Door code 4411',
])('the leaders agenda contains %j', (expected) => {
  expect(formatLeaderAgenda(source)).toContain(expected)
})

describe.each([formatLeaderAgenda, formatPresenterSheet])('%p', (formatText) => {
  function formatWithNotes(notes: string) {
    const blocks = buildBlocks(meeting, [{ notes, presenter: 'Dave' }])
    return formatText({ ...source, blocks }, 'Dave')
  }

  test('omits the line that names a diagram', () => {
    expect(formatWithNotes('Tie it:\nDiagram: square knot\nPull')).toContain('Tie it:\nPull')
  })

  test('keeps a diagram line with an unknown name', () => {
    expect(formatWithNotes('Diagram: on the whiteboard')).toContain('Diagram: on the whiteboard')
  })
})

test('the leaders summary lists the pending awards', () => {
  expect(formatLeaderSummary(source, undefined, 'UTC')).toContain('Still to give (1):\n• Ava R.')
})

test('a presenter sheet has only the blocks of that presenter, in any spelling', () => {
  expect(formatPresenterSheet(source, 'Dave')).toBe(`January Pack Night
Tuesday, January 19\u00a0· 6:30–7:00 PM

Dave, here are your 2 parts:

6:30–6:35 PM Flags
Dim the lights

6:55–7:00 PM Closing`)
})

test('the families summary omits a block that did not run', () => {
  const run = buildFinishedRun(source.blocks, '2027-01-19T18:30:00.000Z')

  const text = formatFamilySummary(
    source,
    updateProgress(run, run.blocks[1].id, { elapsedMs: 900 }),
  )

  expect(text).toContain('• Flags\n• Closing')
})

test('the families summary omits the passed and skipped blocks of an unfinished run', () => {
  const run = enterNextBlock(buildRun(source.blocks, '2027-01-19T18:30:00.000Z'))

  const text = formatFamilySummary(source, skipBlock(run, run.blocks[2].id))

  expect(text).toContain('did:\n• Relay\n\n')
})

test('the leaders summary has the actual times of the run', () => {
  const run = buildFinishedRun(source.blocks, '2027-01-19T18:36:00.000Z')

  expect(formatLeaderSummary(source, run, 'UTC')).toContain(
    '6:36–7:06 PM\nEnded right on time\n\n• Flags\u00a0· 4 min (planned 5 min)\u00a0· Dave',
  )
})

test('the leaders summary has no clock times without a run', () => {
  expect(formatLeaderSummary(source, undefined, 'UTC')).not.toMatch(/\d:\d\d/)
})

describe("a presenter's sheet", () => {
  const RECIPIENT = '• Ava R. (Wolf): Paws on the Path'
  const ceremony = { presenter: 'Dave', title: 'Candle Trail', type: 'ceremony' }
  const awardBlock = { presenter: 'Maria', title: 'Winter Awards' }

  function formatSheet(blockValues, presenter) {
    return formatPresenterSheet({ ...source, blocks: buildBlocks(meeting, blockValues) }, presenter)
  }

  test.each(['Winter Awards', 'Entrega de premios', 'Reconocimientos'])(
    'lists the recipients for the block %s',
    (title) => {
      expect(formatSheet([ceremony, { ...awardBlock, title }], 'Maria')).toContain(RECIPIENT)
    },
  )

  test('omits the recipients for another ceremony', () => {
    expect(formatSheet([ceremony, awardBlock], 'Dave')).not.toContain(RECIPIENT)
  })

  test('lists the recipients for a ceremony if no title mentions awards', () => {
    expect(formatSheet([ceremony], 'Dave')).toContain(RECIPIENT)
  })
})
