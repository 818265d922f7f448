import exportV1 from '../../../test/fixtures/export-v1.json'
import { PROFILE_ID } from '../../../test/support/migrations'
import { RECORD_TYPES } from '../records/types'
import { parseBackup } from './parseBackup'

const EXPORT_TEXT = JSON.stringify(exportV1)
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'
const { records } = exportV1.phone

function parseText(text: string) {
  return parseBackup(Buffer.from(text), PROFILE_ID)
}

function expectRejection(text: string, code: string) {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }))
}

function replaceRecords(recordType: string, newRecords: unknown) {
  const phone = { ...exportV1.phone, records: { ...records, [recordType]: newRecords } }
  return JSON.stringify({ ...exportV1, phone })
}

function replaceField(recordType: keyof typeof records, field: string, value: unknown) {
  const [firstRecord, ...otherRecords] = records[recordType]
  return replaceRecords(recordType, [{ ...firstRecord, [field]: value }, ...otherRecords])
}

test('reads every value of the version 1 fixture', () => {
  const backup = parseText(EXPORT_TEXT)

  expect({ format: 'denlight-export', version: 1, ...backup }).toEqual(exportV1)
})

test('reads a file that an editor saved with a byte order mark and CRLF', () => {
  const editedText = `\uFEFF${JSON.stringify(exportV1, null, 2).replaceAll('\n', '\r\n')}`

  expect(parseText(editedText)).toEqual(parseText(EXPORT_TEXT))
})

test('drops unknown fields', () => {
  const backup = parseText(replaceField('scout', 'birthday', '2019-04-02'))

  expect(backup.phone.records.scout).toEqual(records.scout)
})

test.each(['', 'null', '[]', '{"version":1}', 'BEGIN:VCALENDAR'])('%p is not an export', (text) => {
  expectRejection(text, 'notBackup')
})

test('reports a newer version before validating its content', () => {
  expectRejection(JSON.stringify({ format: exportV1.format, version: 3 }), 'newerVersion')
})

test('reports a truncated file as damaged', () => {
  expectRejection(EXPORT_TEXT.slice(0, 500), 'damaged')
})

test.each(RECORD_TYPES)('requires every field of a %s, with its type', (recordType) => {
  for (const field of Object.keys(records[recordType][0]!)) {
    for (const value of [undefined, {}, [null]]) {
      expectRejection(replaceField(recordType, field, value), 'damaged')
    }
  }
})

test.each([
  ['block', 'minutes', 181],
  ['block', 'minutes', 1.5],
  ['block', 'type', 'constructor'],
  ['block', 'id', '__proto__'],
  ['block', 'meetingId', UNKNOWN_ID],
  ['meeting', 'eventId', UNKNOWN_ID],
  ['meeting', 'date', '2027-02-30'],
  ['meeting', 'startTime', '24:00'],
  ['event', 'start', 'tomorrow'],
  ['event', 'end', '2020-01-01T00:00:00.000Z'],
  ['campout', 'eventId', records.event[1]!.id],
  ['signupSheet', 'cap', 0],
] as const)('rejects a %s whose %s is %p', (recordType, field, value) => {
  expectRejection(replaceField(recordType, field, value), 'damaged')
})

test('rejects duplicate ids', () => {
  expectRejection(replaceRecords('scout', [...records.scout, ...records.scout]), 'damaged')
})

test('reads an unknown time zone as UTC', () => {
  const backup = parseText(EXPORT_TEXT.replace('America/Chicago', 'GMT+03:00'))

  expect(backup.phone.profile.timeZone).toBe('UTC')
})
