import { buildFamilySheet } from '../../../dev/seeding/responses'
import { listSuggestedSheets } from './suggestedSheets'

const TODAY = '2027-03-01'

function listSuggestedIds(valueList, { rsvps = [], startDate = TODAY } = {}) {
  const event = { id: 'derby', startDate, type: 'derby' }
  const openSheets = valueList.map((values) => ({
    event,
    sheet: buildFamilySheet({ ...values, eventId: event.id }),
  }))
  return listSuggestedSheets(openSheets, rsvps, TODAY).map(({ sheet }) => sheet.id)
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

test("suggests one date of each den's snack rotation", () => {
  const openSheets = ['wolf', 'wolf', 'bear'].map((denId, index) => ({
    event: { denIds: [denId], id: `meeting-${index}`, startDate: TODAY, type: 'den_meeting' },
    sheet: buildFamilySheet(),
  }))

  expect(listSuggestedSheets(openSheets, [], TODAY)).toEqual([openSheets[0], openSheets[2]])
})

test('suggests one job of an event that is more than four weeks away', () => {
  const ids = listSuggestedIds([{ id: 'snacks' }, { item: 'Judge' }], { startDate: '2027-03-30' })

  expect(ids).toEqual(['snacks'])
})
