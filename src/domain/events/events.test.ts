import { buildEvent } from '../../../dev/seeding/records'
import { addStarterItems, findPackingListError, parsePackingList } from './packingList'
import { calculateReplyByDate, getDefaultReplyByDate } from './replyByDate'

describe('packing list', () => {
  test('drops bullets, blank lines and duplicates', () => {
    expect(parsePackingList('- Tent\r\n\n• Flashlight \ntent')).toEqual(['Tent', 'Flashlight'])
  })

  test('a starter list keeps the existing items first', () => {
    expect(addStarterItems('Kite', 'dayTrip')).toMatch(/^Kite\nDaypack\n/)
  })

  test('rejects item 101', () => {
    expect(findPackingListError(Array(101).fill('Sock'))).toBe('tooManyItems')
  })
})

describe('reply-by date', () => {
  test("counts from the start date in the pack's zone", () => {
    const event = buildEvent({ start: '2027-03-07T01:00:00.000Z', replyByDays: 3 })

    expect(calculateReplyByDate(event, 'America/Chicago')).toBe('2027-03-03')
  })

  test("defaults to today for tomorrow's event", () => {
    expect(getDefaultReplyByDate('2027-03-06', '2027-03-05')).toBe('2027-03-05')
  })
})
