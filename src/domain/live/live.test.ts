import { buildBlocks, buildMeeting } from '../../../dev/seeding/records'
import { MINUTE_MS } from '../time/localTime'
import { applyCuts, proposeCuts } from './catchUp'
import { listPendingCues } from './cues'
import { correctRun, estimateEnd, findEndError, finishRun } from './ending'
import {
  addBlockMinutes,
  advanceRun,
  applyPlan,
  createRun,
  enterBlock,
  enterNextBlock,
  skipBlock,
  transferRun,
} from './liveRun'
import { findOwnPart } from './ownPart'
import { didBlockRun, getActualMinutes, listBlocksThatRan } from './summary'
import {
  calculateMinutesBehind,
  calculatePlannedEnd,
  calculateProjectedEnd,
  formatCountdown,
  getRemainingMs,
  isOverdue,
} from './timing'

const blocks = buildBlocks(buildMeeting(), [
  { type: 'gathering', minutes: 10 },
  { type: 'activity', minutes: 5 },
  { type: 'ceremony', minutes: 30 },
])

function parseTime(clockTime) {
  return Date.parse(`2027-01-19T${clockTime}Z`)
}

function startRunAt(clockTime, planBlocks = blocks) {
  return createRun(planBlocks, '2027-01-19T18:30:00.000Z', parseTime(clockTime))
}

function enterNextBlockAt(run, clockTime) {
  return enterNextBlock(advanceRun(run, parseTime(clockTime)))
}

function getRemainingMinutes(run, index, clockTime) {
  return getRemainingMs(run, run.blocks[index], parseTime(clockTime)) / MINUTE_MS
}

describe('timing', () => {
  test('a late start and an overrun both delay the projected end', () => {
    const run = startRunAt('18:37')

    const projectedEnd = calculateProjectedEnd(run, parseTime('18:49'))

    expect(projectedEnd).toBe(parseTime('19:24'))
    expect(calculateMinutesBehind(run, projectedEnd)).toBe(9)
  })

  test('a start over an hour from the plan is measured from the actual start', () => {
    expect(calculatePlannedEnd(startRunAt('19:30'))).toBe(parseTime('19:15'))
    expect(calculatePlannedEnd(startRunAt('19:31'))).toBe(parseTime('20:16'))
  })

  test('going back resumes the elapsed time of the earlier block', () => {
    const run = enterNextBlockAt(startRunAt('18:30'), '18:34')

    const returnedRun = enterBlock(advanceRun(run, parseTime('18:35')), blocks[0].id)

    expect(getRemainingMinutes(returnedRun, 0, '18:36')).toBe(5)
  })

  test('a paused block uses no time', () => {
    const run = { ...advanceRun(startRunAt('18:30'), parseTime('18:32')), isPaused: true }

    expect(getRemainingMinutes(run, 0, '18:50')).toBe(8)
  })

  test('a skipped block is left out of the projected end', () => {
    const run = skipBlock(startRunAt('18:30'), blocks[2].id)

    expect(calculateProjectedEnd(run, parseTime('18:30'))).toBe(parseTime('18:45'))
  })

  test('an edit to the running block keeps its elapsed time', () => {
    const run = advanceRun(startRunAt('18:30'), parseTime('18:34'))

    expect(getRemainingMinutes(applyPlan(run, [{ ...blocks[0], minutes: 20 }]), 0, '18:35')).toBe(
      15,
    )
  })

  test('a takeover on a phone whose clock is 5 minutes fast keeps the countdown', () => {
    const runner = { clockOffsetMs: -5 * MINUTE_MS, runnerDeviceId: 'other', runnerUserId: null }

    const run = transferRun(startRunAt('18:30'), runner, parseTime('18:38'))

    expect(getRemainingMinutes(run, 0, '18:38')).toBe(7)
  })

  test.each([
    [497_000, '8:17'],
    [7_500_000, '2:05:00'],
    [1, '0:01'],
    [-999, '0:00'],
    [-245_000, '+4:05'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected)
  })
})

describe('catching up', () => {
  test('cuts activities before longer blocks of other types', () => {
    expect(proposeCuts(startRunAt('18:37'), parseTime('18:37'))).toMatchObject([
      { block: { id: blocks[1].id }, minutes: 2 },
      { block: { id: blocks[2].id }, minutes: 5 },
    ])
  })

  test('twice cuts no block below half its minutes', () => {
    const now = parseTime('19:20')
    const run = applyCuts(startRunAt('19:20'), proposeCuts(startRunAt('19:20'), now))

    expect(getRemainingMinutes(run, 2, '19:20')).toBe(15)
    expect(proposeCuts(run, now)).toEqual([])
  })
})

describe('cues', () => {
  test('a 1-minute block has only the overrun cue', () => {
    const run = startRunAt('18:30', [{ ...blocks[0], minutes: 1 }])

    expect(listPendingCues(run, run.blocks[0], parseTime('18:30'))).toEqual([
      { kind: 'overrun', dueAt: parseTime('18:31') },
    ])
  })

  test('a minute that ends an overrun brings one more overrun cue', () => {
    const run = startRunAt('18:30')

    const extendedRun = addBlockMinutes(run, run.blocks[0], 1)

    expect(listPendingCues(extendedRun, extendedRun.blocks[0], parseTime('18:40:20'))).toEqual([
      { kind: 'overrun', dueAt: parseTime('18:41') },
    ])
  })
})

describe('a finished run', () => {
  test.each([
    ['18:30:14', false],
    ['18:30:15', true],
  ])('a block shown from 18:30 until %s ran: %s', (clockTime, expected) => {
    expect(didBlockRun(finishRun(startRunAt('18:30'), parseTime(clockTime)).blocks[0])).toBe(
      expected,
    )
  })

  test('all blocks count for a meeting without one', () => {
    expect(listBlocksThatRan(undefined, blocks)).toEqual(blocks)
  })

  test('never ends before its start, even if the clock was set back', () => {
    const run = finishRun(startRunAt('18:30'), parseTime('18:00'))

    expect(run.endedAt).toBe(run.startedAt)
  })

  test.each([
    ['18:29', 'endBeforeStart'],
    ['19:30', undefined],
    ['20:01', 'endInFuture'],
  ])('at 20:00, an end of %s has the error %s', (clockTime, expected) => {
    const times = { ...startRunAt('18:30'), endedAt: `2027-01-19T${clockTime}Z` }

    expect(findEndError(times, parseTime('20:00'))).toBe(expected)
  })

  test('a correction changes which blocks ran', () => {
    const run = finishRun(startRunAt('18:30'), parseTime('18:40'))

    const correctedRun = correctRun(run, { ...run, blockMinutes: [0, 4, 0] })

    expect(listBlocksThatRan(correctedRun, blocks)).toEqual([blocks[1]])
  })
})

describe('a timer that was left running', () => {
  const run = enterNextBlockAt(startRunAt('18:30'), '18:42')

  test('is overdue two hours after the planned end', () => {
    expect(isOverdue(run, parseTime('21:15'))).toBe(false)
    expect(isOverdue(run, parseTime('21:16'))).toBe(true)
  })

  test('proposes the end that its last step projected', () => {
    expect(estimateEnd(run)).toBe(parseTime('19:17'))
  })

  test('proposes the planned end if its last step was overdue too', () => {
    expect(estimateEnd(enterNextBlockAt(run, '23:00'))).toBe(parseTime('19:15'))
  })

  test('counts no time after the real end', () => {
    const finishedRun = finishRun(enterNextBlockAt(run, '23:00'), parseTime('19:15'))

    expect(finishedRun.blocks.map(getActualMinutes)).toEqual([12, 33, 0])
  })
})

test.each([
  ['dana ', true],
  ['Dana Wu', true],
  ['Dana W.', true],
  ['Chris and Dana', true],
  ['Dana Smith', false],
  ['', false],
])('a block presented by %j is the part of Dana Wu: %s', (presenter, expected) => {
  const run = startRunAt('18:30', [{ ...blocks[0], presenter }])

  expect(findOwnPart(run, 'Dana Wu') !== undefined).toBe(expected)
})

test.each([
  ['Luis y Ana', 'Ana Soto'],
  ['Luis e Isabel', 'Isabel Soto'],
])('a block presented by %j is the part of %s', (presenter, displayName) => {
  const run = startRunAt('18:30', [{ ...blocks[0], presenter }])

  expect(findOwnPart(run, displayName)).toBeDefined()
})
