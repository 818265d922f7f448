import { buildFamilySheet } from '../../../dev/seeding/responses'
import { listSuggestedSheets } from './suggestedSheets'

function listSuggestedIds(valueList, { isForHousehold = true, rsvps = [] } = {}) {
  const event = { id: 'derby', isForHousehold }
  const openSheets = valueList.map((values) => ({
    event,
    sheet: buildFamilySheet({ ...values, eventId: event.id }),
  }))
  return listSuggestedSheets(openSheets, [event], rsvps).map(({ sheet }) => sheet.id)
}

test('suggests the first shift with a spot of each job', () => {
  const ids = listSuggestedIds([
    { id: 'full', claimCount: 2 },
    { id: 'second' },
    { id: 'third' },
    { id: 'judge', item: 'Judge' },
  ])

  expect(ids).toEqual(['second', 'judge'])
})

test('omits a job in which the user has a shift', () => {
  expect(listSuggestedIds([{}, { hasOwnClaim: true }])).toEqual([])
})

test('omits a declined event', () => {
  expect(listSuggestedIds([{}], { rsvps: [{ answer: 'no', eventId: 'derby' }] })).toEqual([])
})

test("omits another den's event", () => {
  expect(listSuggestedIds([{}], { isForHousehold: false })).toEqual([])
})
