import demoExportV1 from '../../../test/fixtures/demo-v1/export.json'
import exportV1 from '../../../test/fixtures/export-v1.json'
import { omitConvertedFields, PROFILE_ID } from '../../../test/support/migrations'
import { serializeBackup } from './backup'
import { parseBackup } from './parseBackup'

const EXPORT_TEXT = serializeBackup(parseText(JSON.stringify(exportV1)))
const EXPORT = JSON.parse(EXPORT_TEXT)
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'
const { records } = EXPORT.phone

function parseText(text: string) {
  return parseBackup(Buffer.from(text), PROFILE_ID)
}

function expectRejection(text: string, code: string) {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }))
}

function replaceRecords(recordType: string, newRecords: unknown) {
  const phone = { ...EXPORT.phone, records: { ...records, [recordType]: newRecords } }
  return JSON.stringify({ ...EXPORT, phone })
}

function replaceField(recordType: keyof typeof records, field: string, value: unknown) {
  const [firstRecord, ...otherRecords] = records[recordType]
  return replaceRecords(recordType, [{ ...firstRecord, [field]: value }, ...otherRecords])
}

test.each(Object.keys(exportV1.phone.records))(
  'reads the %s records of version 1',
  (recordType) => {
    const [packSet] = parseText(JSON.stringify(demoExportV1)).packs
    const parsedRecords = [EXPORT.phone, packSet].flatMap((set) => set.records[recordType])

    for (const set of [exportV1.phone, ...demoExportV1.packs]) {
      for (const record of set.records[recordType]) {
        expect(parsedRecords.find(({ id }) => id === record.id)).toMatchObject(
          omitConvertedFields(recordType, record),
        )
      }
    }
  },
)

test("reads the library items of version 1 as the phone's records", () => {
  const [{ id, ...content }] = exportV1.libraryItems

  expect(records.libraryItem).toMatchObject([{ ...content, itemId: id }])
})

test.each(Object.entries(exportV1.phone.records))(
  'rejects a version 1 %s with a field of the wrong type',
  (recordType, [firstRecord, ...otherRecords]) => {
    for (const field of Object.keys(firstRecord)) {
      const content = JSON.parse(JSON.stringify(exportV1))
      content.phone.records[recordType] = [{ ...firstRecord, [field]: {} }, ...otherRecords]

      expectRejection(JSON.stringify(content), 'corrupt')
    }
  },
)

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

test('reports a truncated file as corrupt', () => {
  expectRejection(EXPORT_TEXT.slice(0, 500), 'corrupt')
})

test.each(Object.keys(records).filter((type) => records[type].length > 0))(
  'requires every field of a %s, with its type',
  (recordType) => {
    for (const field of Object.keys(records[recordType][0]!)) {
      for (const value of [undefined, {}, [null]]) {
        expectRejection(replaceField(recordType, field, value), 'corrupt')
      }
    }
  },
)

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
  expectRejection(replaceField(recordType, field, value), 'corrupt')
})

test('rejects duplicate ids', () => {
  expectRejection(replaceRecords('scout', [...records.scout, ...records.scout]), 'corrupt')
})

test('reads an unknown time zone as UTC', () => {
  const backup = parseText(EXPORT_TEXT.replace('America/Chicago', 'GMT+03:00'))

  expect(backup.phone.profile.timeZone).toBe('UTC')
})
