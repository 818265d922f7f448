import Papa from 'papaparse'

import { openWolfStore, wrapUpMeeting } from '../../../test/support/progress'
import { buildUpdate } from '../../domain/records/changes'
import { formatMakeUpMessage } from './makeUpText'
import { buildProgressFile, createProgressDocument } from './progressExports'

let wolves

function readCsvRows() {
  return Papa.parse(buildProgressFile(wolves.getDenYear()).text, { header: true }).data
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-22T18:00:00Z') })
  wolves = await openWolfStore()
})

test("the CSV file lists each scout's remaining requirements", () => {
  expect(readCsvRows()).toContainEqual(
    expect.objectContaining({
      Adventure: 'Council Fire',
      'First name': 'Leo',
      'Requirements left': '#2, #6',
      Status: 'In progress',
    }),
  )
})

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the name %s stays text in the CSV file',
  (firstName) => {
    wolves.saveChanges(buildUpdate('scout', wolves.leo, { firstName }))

    expect(readCsvRows().map((row) => row['First name'])).toContain(`'${firstName}`)
  },
)

test('a name stays text in the printed grid', () => {
  wolves.saveChanges(buildUpdate('scout', wolves.leo, { firstName: '<i>Leo' }))

  expect(createProgressDocument(wolves.getDenYear(), '').markup).toContain('&lt;i&gt;Leo')
})

describe('a make-up message', () => {
  function formatLeoMessage() {
    const absentScoutIds = [wolves.scouts[0].id, wolves.leo.id]
    const { makeUps } = wrapUpMeeting(wolves.store, wolves.meeting.id, { absentScoutIds })
    return formatMakeUpMessage(makeUps.find(({ scout }) => scout.id === wolves.leo.id))
  }

  test('has the at-home version of each missed requirement', () => {
    expect(formatLeoMessage()).toMatch(
      /Council Fire 2\nRead the Scout Law.*Council Fire 6\nDo a service/s,
    )
  })

  test('names no other scout', () => {
    const message = formatLeoMessage()

    expect(wolves.scouts.filter(({ firstName }) => message.includes(firstName))).toEqual([
      wolves.leo,
    ])
  })
})
