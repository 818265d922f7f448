import { runInLanguage } from '../../global/translations/i18n'
import { formatDuration } from './formatDuration'

test.each([
  [0, '0 min'],
  [60, '60 min'],
  [119, '119 min'],
  [120, '2 hr'],
  [1230, '20\u00a0hr 30\u00a0min'],
])('%i minutes read "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText)
})

test('Spanish abbreviates hours as "h"', () => {
  expect(runInLanguage('es', () => formatDuration(1230))).toBe('20\u00a0h 30\u00a0min')
})
