import type { Language } from '../../generated/api'
import { moment } from './moment'

const ENGLISH_PATTERNS = {
  day: 'D',
  /** Ends with the day, so that a calendar cell's accessible name contains its visible text. */
  dayCell: 'dddd, MMMM D',
  full: 'ddd, MMM D, YYYY',
  /** Inside a short sentence, such as that of a tag. */
  inlineWeekday: 'ddd',
  long: 'dddd, MMMM D',
  longMonthDay: 'MMMM D',
  longWeekday: 'dddd',
  month: 'MMMM',
  monthDay: 'MMM D',
  monthDayYear: 'MMMM D, YYYY',
  monthYear: 'MMMM YYYY',
  sameMonthRangeEnd: 'D',
  sameMonthRangeStart: 'MMM D',
  short: 'ddd, MMM D',
  shortMonth: 'MMM',
  shortMonthDayYear: 'MMM D, YYYY',
  weekday: 'ddd',
  weekdayDay: 'ddd D',
}

export type DateStyle = keyof typeof ENGLISH_PATTERNS

export const DATE_PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: ENGLISH_PATTERNS,
  es: {
    day: 'D',
    dayCell: 'MMMM, dddd D',
    full: 'ddd D MMM YYYY',
    inlineWeekday: 'dddd',
    long: 'dddd D [de] MMMM',
    longMonthDay: 'D [de] MMMM',
    longWeekday: 'dddd',
    month: 'MMMM',
    monthDay: 'D MMM',
    monthDayYear: 'D [de] MMMM [de] YYYY',
    monthYear: 'MMMM [de] YYYY',
    sameMonthRangeEnd: 'D MMM',
    sameMonthRangeStart: 'D',
    short: 'ddd D MMM',
    shortMonth: 'MMM',
    shortMonthDayYear: 'D MMM YYYY',
    weekday: 'dd',
    weekdayDay: 'ddd D',
  },
}

// Moment's own Spanish locales write "PM", and end each abbreviation with a period.
moment.defineLocale('es', {
  meridiem: (hour) => (hour < 12 ? 'a.m.' : 'p.m.'),
  months:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(
      ' ',
    ),
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdays: 'domingo lunes martes miércoles jueves viernes sábado'.split(' '),
  // Without a month beside it, "mar" would also mean March.
  weekdaysMin: 'dom lun mart mié jue vie sáb'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
})
// defineLocale also makes its locale the default.
moment.locale('en')
