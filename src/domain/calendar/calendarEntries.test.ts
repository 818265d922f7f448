import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import type { Event } from '../../generated/api'
import { buildEntries, filterEntries, groupEntriesByDate, isUpcomingEvent } from './calendarEntries'

const TIME_ZONE = 'America/Chicago'

function listMarkedDates(event: Event, timeZone = TIME_ZONE) {
  const entriesByDate = groupEntriesByDate(buildEntries([event], [], timeZone), '2027-02-01')
  return [...entriesByDate].filter(([, entries]) => entries.length > 0).map(([date]) => date)
}

test('an event that starts in the previous month marks each of its days', () => {
  const event = buildEvent({ start: '2027-01-30T15:00:00.000Z', end: '2027-02-02T15:00:00.000Z' })

  expect(listMarkedDates(event)).toEqual(['2027-02-01', '2027-02-02'])
})

test('an event that ends at midnight does not mark the next day', () => {
  const event = buildEvent({ start: '2027-02-06T01:00:00.000Z', end: '2027-02-06T06:00:00.000Z' })

  expect(listMarkedDates(event)).toEqual(['2027-02-05'])
})

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'an all-day event keeps its date in %s',
  (timeZone) => {
    const event = buildEvent({
      isAllDay: true,
      start: '2027-02-06T00:00:00.000Z',
      end: '2027-02-07T00:00:00.000Z',
    })

    expect(listMarkedDates(event, timeZone)).toEqual(['2027-02-06'])
  },
)

test('a change of time zone converts a cached event again', () => {
  const event = buildEvent({ start: '2027-02-06T01:00:00.000Z', end: '2027-02-06T02:00:00.000Z' })

  expect(listMarkedDates(event)).toEqual(['2027-02-05'])
  expect(listMarkedDates(event, 'Asia/Tokyo')).toEqual(['2027-02-06'])
})

test('meetings sort among events by local start time', () => {
  const event = buildEvent({ start: '2027-02-06T01:00:00.000Z', end: '2027-02-06T02:00:00.000Z' })
  const meetings = ['20:00', '18:00'].map((startTime) =>
    buildMeeting({ date: '2027-02-05', startTime }),
  )

  const entries = buildEntries([event], meetings, TIME_ZONE)

  expect(entries.map(({ startTime }) => startTime)).toEqual(['18:00', '19:00', '20:00'])
})

test('a den filter keeps whole-pack events', () => {
  const events = [[], ['Wolf', 'Bear'], ['Lion']].map((denIds) => buildEvent({ denIds }))

  const entries = filterEntries(buildEntries(events, [], TIME_ZONE), {
    denIds: ['Wolf'],
    types: [],
  })

  expect(entries.map(({ denIds }) => denIds).sort()).toEqual([[], ['Wolf', 'Bear']])
})

test('an event is upcoming until it ends', () => {
  const event = buildEvent({ start: '2027-02-06T15:00:00.000Z', end: '2027-02-06T18:00:00.000Z' })
  const entry = buildEntries([event], [], TIME_ZONE)[0]!

  expect(isUpcomingEvent(entry, { date: '2027-02-06', time: '11:59' })).toBe(true)
  expect(isUpcomingEvent(entry, { date: '2027-02-06', time: '12:01' })).toBe(false)
})
