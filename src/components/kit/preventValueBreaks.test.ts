import { PixelRatio } from 'react-native'

import { DATE_PATTERNS } from '../../domain/time/datePatterns'
import { moment } from '../../domain/time/moment'
import { preventValueBreaks } from './preventValueBreaks'

test.each([
  [1, '6:30–\u20607:30\u00a0PM'],
  [2, '6:30–7:30\u00a0PM'],
])('a short time range can wrap only with large text: font scale %d', (fontScale, expected) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale)

  expect(preventValueBreaks('6:30–7:30 PM')).toBe(expected)
})

test('a time range across noon can wrap after its dash', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1)

  expect(preventValueBreaks('10:30 a.m.–12:00 p.m.')).toBe('10:30\u00a0a.m.–12:00\u00a0p.m.')
})

test.each(Object.entries(DATE_PATTERNS))('no short date can wrap in %s', (language, patterns) => {
  const dates = Array.from({ length: 12 }, (_, monthIndex) =>
    moment.utc([2027, monthIndex, 17]).locale(language).format(patterns.monthDay),
  )

  expect(dates.map(preventValueBreaks).filter((date) => date.includes(' '))).toEqual([])
})

test('a number of minutes stays with its unit', () => {
  expect(preventValueBreaks('Take 4 min from Relay')).toBe('Take 4\u00a0min from Relay')
})

test.each(['Pack 214', '1 of 2', '1 de 2', '1 sibling', '2 adultos', 'Milo S.'])(
  '"%s" cannot wrap',
  (text) => {
    expect(preventValueBreaks(text)).toBe(text.replaceAll(' ', '\u00a0'))
  },
)

test('a program year cannot wrap after its dash', () => {
  expect(preventValueBreaks('2026–27')).toBe('2026–\u206027')
})

test.each(['Pack Night', '16 de enero', 'The U.S. flag'])('"%s" is unchanged', (text) => {
  expect(preventValueBreaks(text)).toBe(text)
})
