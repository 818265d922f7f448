import { formatDateRange } from '../src/components/campouts/formatDateRange'
import { joinNames } from '../src/components/members/joinNames'
import { formatPattern } from '../src/components/yearPlan/yearPlanDisplay'
import { findSupportedLanguage } from '../src/domain/languages/languages'
import { createClockFormat, formatDate, formatMonth } from '../src/domain/time/formatting'
import { i18n, runInLanguage, setAppLanguage } from '../src/global/translations/i18n'
import { languagePreferenceChanged } from '../src/redux/settings/settingsSlice'
import { createTestServices } from './support/testServices'
import { openTestStore } from './support/testStore'

afterEach(() => setAppLanguage('en'))

test.each([
  [['es-MX', 'en-US'], 'es'],
  [['pt-BR', 'es'], 'es'],
  [['en-US', 'es-US'], 'en'],
  [['fr-CA'], 'en'],
])('a phone set to %j gets "%s"', (languageTags, expected) => {
  expect(findSupportedLanguage(languageTags)).toBe(expected)
})

describe('on a phone in Spanish', () => {
  function openSpanishStore() {
    const { locale } = createTestServices()
    return openTestStore(createTestServices({ locale: { ...locale, getLanguage: () => 'es' } }))
  }

  test('the app starts in Spanish', async () => {
    await openSpanishStore()

    expect(i18n.t('common.save')).toBe('Guardar')
  })

  test('a chosen language takes precedence', async () => {
    const store = await openSpanishStore()

    store.dispatch(languagePreferenceChanged('en'))

    expect(i18n.t('common.save')).toBe('Save')
  })
})

test("runInLanguage restores the app's language after an error", () => {
  expect(() => runInLanguage('es', () => JSON.parse('{'))).toThrow()

  expect([i18n.t('common.save'), formatDate('2027-01-23')]).toEqual(['Save', 'Sat, Jan 23'])
})

describe('in Spanish', () => {
  beforeEach(() => setAppLanguage('es'))

  test('a date in a sentence is lowercase', () => {
    expect(formatDate('2027-01-23', 'long')).toBe('sábado 23 de enero')
  })

  test('Tuesday and March have different abbreviations', () => {
    expect(formatDate('2027-03-02', 'weekday')).not.toBe(formatDate('2027-03-02', 'shortMonth'))
  })

  test('a month heading is capitalized', () => {
    expect(formatMonth('2028-01-01', '2027-01-23')).toBe('Enero de 2028')
  })

  test('a range within a month ends with the month', () => {
    expect(formatDateRange('2027-01-23', '2027-01-24')).toBe('23–24 ene')
  })

  test.each([
    ['13:30', false, '¿Terminar a la 1:30 p.m.?'],
    ['11:30', false, '¿Terminar a las 11:30 a.m.?'],
    ['13:30', true, '¿Terminar a las 13:30?'],
  ])('the article agrees with %s (24-hour clock: %s)', (clockTime, uses24HourClock, expected) => {
    const time = createClockFormat(uses24HourClock).formatTime(clockTime)

    expect(i18n.t('live.catchUp.title', { time })).toBe(expected)
  })

  test.each([
    [['Ana', 'Luis', 'Eva'], 'Ana, Luis y Eva'],
    [['Luis', 'Isabel'], 'Luis e Isabel'],
    [['Luis', 'Hilda'], 'Luis e Hilda'],
  ])('%j are joined as "%s"', (names, expected) => {
    expect(joinNames(names)).toBe(expected)
  })

  test('a meeting pattern has Spanish ordinals', () => {
    const pattern = { frequency: 'monthly', ordinals: ['first', 'last'], weekday: 4 }

    expect(formatPattern(pattern)).toBe('1.er y último jueves del mes')
  })

  test.each([
    [1, 'dijo que sí'],
    [2, 'dijeron que sí'],
  ])('the verb agrees with a headcount of %i', (count, expected) => {
    expect(i18n.t('responses.headcount.saidYes', { count })).toBe(expected)
  })

  test('thousands are separated with a comma, as in the US', () => {
    expect(i18n.t('library.rating.count', { count: 12000 })).toBe('12,000 calificaciones')
  })
})
