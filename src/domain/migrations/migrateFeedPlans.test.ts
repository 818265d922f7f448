import { migrateFeedPlans } from './migrateFeedPlans'

const plan = {
  id: 'plan',
  title: 'Knots',
  date: '2027-01-19',
  startTime: '18:30',
  blocks: [{ minutes: 20 }],
}

function migrateFeed(events) {
  const packs = { memberships: [{ pack: { id: 'pack', timeZone: 'America/Chicago' } }] }
  return migrateFeedPlans({ feeds: { pack: { feed: { events, meetings: [plan] } } }, packs }).feeds
    .pack.feed
}

test('a cached plan names its event', () => {
  const { meetings } = migrateFeed([{ id: 'event', publishedMeetingId: plan.id }])

  expect(meetings).toEqual([{ ...plan, eventId: 'event' }])
})

test('a cached plan without an event gets one of its length', () => {
  const { events, meetings } = migrateFeed([])

  expect(events).toMatchObject([
    { id: meetings[0].eventId, title: 'Knots', end: '2027-01-20T00:50:00.000Z' },
  ])
})
