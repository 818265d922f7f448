import type { Poll } from '../../generated/api'
import { createPollDraft, findPollErrors, type PollDraft, type PollErrors } from './pollDraft'
import { applyBallot, isPollOpen, listWinningOptions } from './polls'

const TODAY = '2027-03-01'
const POLL: Poll = {
  messageId: 'message',
  kind: 'text',
  options: ['Pizza', 'Tacos', 'Chili'],
  eventTitle: '',
  closesOn: TODAY,
  isClosedEarly: false,
  voteCounts: [2, 1, 2],
  ballotCount: 3,
  ownOptionIndexes: [0],
  unregisteredBallots: [],
}

test('a poll is open through its closing date', () => {
  expect([TODAY, '2027-03-02'].map((date) => isPollOpen(POLL, date))).toEqual([true, false])
})

test.each([
  [[1, 2], { voteCounts: [1, 2, 3], ballotCount: 3 }],
  [[], { voteCounts: [1, 1, 2], ballotCount: 2 }],
])('the ballot %j replaces the previous one in the totals', (optionIndexes, expectedTotals) => {
  expect(applyBallot(POLL, optionIndexes)).toMatchObject(expectedTotals)
})

test('a tie has several winners', () => {
  expect(listWinningOptions(POLL)).toEqual(['Pizza', 'Chili'])
})

test('a poll without votes has no winner', () => {
  expect(listWinningOptions({ ...POLL, voteCounts: [0, 0, 0] })).toEqual([])
})

test.each<[Partial<PollDraft>, PollErrors]>([
  [{}, {}],
  [{ eventTitle: ' ' }, { eventTitle: 'titleMissing' }],
  [{ closesOn: '2027-02-28' }, { closesOn: 'closesInPast' }],
  [{ closesOn: '2027-03-16' }, { closesOn: 'closesTooLate' }],
  [{ kind: 'text', options: ['Pizza', ' '] }, { options: 'tooFewOptions' }],
  [{ kind: 'text', options: ['Pizza', 'Pizza '] }, { options: 'duplicateOptions' }],
])('a draft with %j has the errors %j', (values, expectedErrors) => {
  const draft = { ...createPollDraft('date', TODAY), eventTitle: 'Hike', ...values }

  expect(findPollErrors(draft, TODAY)).toEqual(expectedErrors)
})
