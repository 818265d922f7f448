import { runInLanguage } from '../../global/translations/i18n'
import { formatDuration } from './formatDuration'

test.each([
  [0, '0 min'],
  [60, '60 min'],
  [119, '119 min'],
  [120, '2 hr'],
  [1230, '20 hr 30 min'],
])('%i minutes read "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText)
})

test('Spanish abbreviates hours as "h"', () => {
  expect(runInLanguage('es', () => formatDuration(1230))).toBe('20 h 30 min')
})
