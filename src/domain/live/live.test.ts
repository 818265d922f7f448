import { buildBlocks, buildMeeting } from '../../../dev/seeding/records'
import { MINUTE_MS } from '../time/localTime'
import { applyCuts, proposeCuts } from './catchUp'
import { extendBlock, listPendingCues, markCuesFired } from './cues'
import { enterBlock, pauseRun, startRun, updateProgress } from './liveRun'
import {
  calculateMinutesBehind,
  calculateProjectedEnd,
  formatCountdown,
  getRemainingMs,
} from './timing'

const blocks = buildBlocks(buildMeeting(), [
  { type: 'gathering', minutes: 10 },
  { type: 'activity', minutes: 5 },
  { type: 'ceremony', minutes: 30 },
])
const [firstBlock, secondBlock, thirdBlock] = blocks

function parseTime(clockTime) {
  return Date.parse(`2027-01-19T${clockTime}Z`)
}

function startRunAt(clockTime) {
  return startRun(firstBlock, parseTime('18:30'), parseTime(clockTime))
}

test('a late start and an overrun both delay the projected end', () => {
  const run = startRunAt('18:37')

  const projectedEnd = calculateProjectedEnd(run, blocks, parseTime('18:49'))

  expect(projectedEnd).toBe(parseTime('19:24'))
  expect(calculateMinutesBehind(run, blocks, projectedEnd)).toBe(9)
})

test('a start over an hour from the plan is measured from the actual start', () => {
  expect(startRunAt('19:30').baselineAt).toBe(parseTime('18:30'))
  expect(startRunAt('19:31').baselineAt).toBe(parseTime('19:31'))
})

test('going back resumes the elapsed time of the earlier block', () => {
  const run = enterBlock(startRunAt('18:30'), secondBlock.id, parseTime('18:34'))

  const returnedRun = enterBlock(run, firstBlock.id, parseTime('18:35'))

  expect(getRemainingMs(returnedRun, firstBlock, parseTime('18:36'))).toBe(5 * MINUTE_MS)
})

test('a paused block uses no time', () => {
  const run = pauseRun(startRunAt('18:30'), parseTime('18:32'))

  expect(getRemainingMs(run, firstBlock, parseTime('18:50'))).toBe(8 * MINUTE_MS)
})

test('a skipped block is left out of the projected end', () => {
  const run = updateProgress(startRunAt('18:30'), thirdBlock.id, { isSkipped: true })

  expect(calculateProjectedEnd(run, blocks, parseTime('18:30'))).toBe(parseTime('18:45'))
})

test('catching up cuts activities before longer blocks of other types', () => {
  expect(proposeCuts(startRunAt('18:37'), blocks, parseTime('18:37'))).toEqual([
    { block: secondBlock, minutes: 2 },
    { block: thirdBlock, minutes: 5 },
  ])
})

test('catching up twice cuts no block below half its minutes', () => {
  const now = parseTime('19:20')
  const run = applyCuts(startRunAt('19:20'), proposeCuts(startRunAt('19:20'), blocks, now))

  expect(getRemainingMs(run, thirdBlock, now)).toBe(15 * MINUTE_MS)
  expect(proposeCuts(run, blocks, now)).toEqual([])
})

test('a 1-minute block has only the overrun cue', () => {
  const cues = listPendingCues(
    startRunAt('18:30'),
    { ...firstBlock, minutes: 1 },
    parseTime('18:30'),
  )

  expect(cues).toEqual([{ kind: 'overrun', dueAt: parseTime('18:31') }])
})

test('a minute that ends an overrun brings one more overrun cue', () => {
  const now = parseTime('18:40:20')
  const run = extendBlock(
    markCuesFired(startRunAt('18:30'), ['oneMinute', 'overrun']),
    firstBlock,
    now,
  )

  expect(listPendingCues(run, firstBlock, now)).toEqual([
    { kind: 'overrun', dueAt: parseTime('18:41') },
  ])
})

test.each([
  [497_000, '8:17'],
  [1, '0:01'],
  [-999, '0:00'],
  [-245_000, '+4:05'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected)
})
