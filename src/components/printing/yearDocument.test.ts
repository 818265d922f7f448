import { buildEventOn, buildNoMeetingDate } from '../../../dev/seeding/packYear'
import { buildDatedDen, buildDirectory, DEN_DATE } from '../../../test/support/dens'
import { buildEntries } from '../../domain/calendar/calendarEntries'
import { createClockFormat } from '../../domain/time/formatting'
import { createYearDocument, type YearSource } from './yearDocument'

const WOLF = buildDatedDen('Wolf')
const BEAR = buildDatedDen('Bear')
const EVENTS = [
  buildEventOn('2026-05-19', { title: 'Old Picnic' }),
  buildEventOn('2026-09-15', { title: 'Join Night' }),
  buildEventOn('2026-09-22', { denIds: [WOLF.id], title: 'Knots', type: 'den_meeting' }),
  buildEventOn('2026-10-03', { denIds: [BEAR.id], title: 'Bear Hike' }),
  buildEventOn('2026-10-10', { canceledAt: '2026-10-01T00:00:00.000Z', title: 'Hayride' }),
]

function renderYear(values: Partial<YearSource> = {}, events = EVENTS, languages = ['en']) {
  const source = {
    clock: createClockFormat(false),
    den: undefined,
    directory: buildDirectory([WOLF, BEAR]),
    entries: buildEntries(events, [], 'America/Chicago'),
    invite: undefined,
    noMeetingDates: [],
    packName: 'Pack 214',
    today: DEN_DATE,
    year: 2026,
    ...values,
  }
  return createYearDocument(source, languages).markup
}

function listTitles(markup: string) {
  return [...markup.matchAll(/<b>(.*?)<\/b>/g)].map(([, title]) => title)
}

test("the pack's calendar omits den meetings, canceled events and other years", () => {
  expect(listTitles(renderYear())).toEqual(['Join Night', 'Bear Hike'])
})

test("a den's calendar has its own events and the whole pack's", () => {
  expect(listTitles(renderYear({ den: WOLF }))).toEqual(['Join Night', 'Knots'])
})

test('both languages get a page, each with its own month names', () => {
  const markup = renderYear({}, EVENTS, ['en', 'es'])

  expect(markup.match(/(?<=<h2>)Sep.*?(?=<)/g)).toEqual(['September 2026', 'Septiembre de 2026'])
})

test('a month that does not fit states how many events it omits', () => {
  const markup = renderYear(
    {},
    Array.from({ length: 40 }, () => buildEventOn('2026-09-15')),
  )

  expect(markup).toContain(`and ${40 - listTitles(markup).length} more`)
})

test('escapes markup in every field', () => {
  const text = '<marquee>'
  const noMeetingDates = [buildNoMeetingDate(DEN_DATE, { label: text })]

  const markup = renderYear({ den: { ...WOLF, label: text }, noMeetingDates, packName: text }, [
    buildEventOn(DEN_DATE, { location: text, title: text }),
  ])

  expect(markup).toContain('&lt;marquee&gt;')
  expect(markup).not.toContain(text)
})
