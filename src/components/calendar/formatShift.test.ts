import { createClockFormat } from '../../domain/time/formatting'
import { runInLanguage } from '../../global/translations/i18n'
import { formatSheetTitle, formatShift } from './formatShift'

const CLOCK = createClockFormat(false)
const SHIFT = {
  start: { date: '2027-01-22', time: '07:00' },
  end: { date: '2027-01-22', time: '08:00' },
  isDateImplied: false,
}

test("a shift's Spanish weekday is capitalized at the start of a line", () => {
  expect(runInLanguage('es', () => formatShift(SHIFT, CLOCK))).toMatch(/^Vie 22 ene/)
})

test("a shift's Spanish weekday is lowercase after the sheet's item", () => {
  const sheet = { item: 'Desayuno', shift: SHIFT }

  expect(runInLanguage('es', () => formatSheetTitle(sheet, CLOCK))).toMatch(/^Desayuno, vie 22 ene/)
})
