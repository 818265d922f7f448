import { createRepeatRule, findRepeatError, listRepeatDates, type RepeatRule } from './repeatRule'

const FIRST_TUESDAY = '2027-01-05'

function buildRule(values: Partial<RepeatRule>) {
  return createRepeatRule(FIRST_TUESDAY, values)
}

test('a weekly rule includes its until date', () => {
  const rule = buildRule({ frequency: 'weekly', untilDate: '2027-01-19' })

  expect(listRepeatDates(FIRST_TUESDAY, rule)).toEqual(['2027-01-12', '2027-01-19'])
})

test('a biweekly rule skips every other week', () => {
  const rule = buildRule({ frequency: 'biweekly', untilDate: '2027-02-10' })

  expect(listRepeatDates(FIRST_TUESDAY, rule)).toEqual(['2027-01-19', '2027-02-02'])
})

test('a monthly rule selects the chosen weekdays of each month', () => {
  const rule = buildRule({
    frequency: 'monthly',
    ordinals: ['first', 'third'],
    untilDate: '2027-02-28',
  })

  expect(listRepeatDates(FIRST_TUESDAY, rule)).toEqual(['2027-01-19', '2027-02-02', '2027-02-16'])
})

test('a weekday that is both fourth and last occurs once', () => {
  const rule = buildRule({
    frequency: 'monthly',
    ordinals: ['fourth', 'last'],
    untilDate: '2027-03-31',
  })

  expect(listRepeatDates(FIRST_TUESDAY, rule)).toEqual([
    '2027-01-26',
    '2027-02-23',
    '2027-03-23',
    '2027-03-30',
  ])
})

test('a fifth weekday defaults to the last of the month', () => {
  expect(createRepeatRule('2027-03-30').ordinals).toEqual(['last'])
})

test.each<[string, Partial<RepeatRule>]>([
  ['noDates', { frequency: 'weekly', untilDate: '2027-01-11' }],
  ['noOrdinals', { frequency: 'monthly', ordinals: [] }],
  ['tooLong', { frequency: 'weekly', untilDate: '9999-01-01' }],
])('reports %s', (expectedError, values) => {
  expect(findRepeatError(FIRST_TUESDAY, buildRule(values))).toBe(expectedError)
})

test.each([
  ['2026-08-25', '2027-05-31'],
  ['2027-04-27', '2027-05-31'],
  ['2027-05-04', '2027-08-31'],
])('a series that starts on %s repeats until %s by default', (startDate, expectedDate) => {
  expect(createRepeatRule(startDate).untilDate).toBe(expectedDate)
})
