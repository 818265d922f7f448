import { buildEvent } from '../../../dev/seeding/records'
import { getShownPlanEnd } from './planEnd'

const event = buildEvent({ start: '2027-01-19T18:30:00.000Z', end: '2027-01-19T19:30:00.000Z' })

function getEnd(title) {
  const plan = {
    id: 'plan',
    eventId: event.id,
    title,
    startTime: '18:30',
    blocks: [{ minutes: 45 }],
  }
  return getShownPlanEnd(plan, { events: [event], meetings: [plan] }, 'UTC')
}

test("a plan that is its whole event shows the event's later end", () => {
  expect(getEnd(event.title)).toBe('19:30')
})

test('a plan that is part of its event shows its own end', () => {
  expect(getEnd('Awards')).toBe('19:15')
})
