import nameTable from '../../../test/fixtures/den-names-v1.json'
import { buildMigrationSet } from '../../../test/support/migrations'
import { convertDenNames, migrateDens } from './migrateDens'

// The database migration is tested against the same file.
test.each(nameTable.cases)('converts the name "$name"', ({ id, label, name, rankIndex }) => {
  const owner = { ownerId: nameTable.packId, referenceDate: '2027-01-08' }

  expect(convertDenNames(owner, [name])).toMatchObject([
    { id, kindergartenYear: rankIndex === null ? null : 2026 - rankIndex, label },
  ])
})

test('a scout, an event and a source with one name refer to one den', () => {
  const records = {
    scout: [{ id: 'scout', den: 'Wolf' }],
    event: [{ id: 'event', dens: ['Wolf', 'wolves'] }],
    calendarSource: [{ id: 'source', dens: ['Wolf'] }],
  }

  const { den: dens, ...converted } = migrateDens(buildMigrationSet({ records })).records

  const denIds = dens.map(({ id }) => id)
  expect(converted).toEqual({
    scout: [{ id: 'scout', denId: denIds[0] }],
    event: [{ id: 'event', denIds }],
    calendarSource: [{ id: 'source', denIds }],
  })
})

test('a scout with an empty name has no den', () => {
  const { records } = migrateDens(
    buildMigrationSet({ records: { scout: [{ id: 'scout', den: '' }] } }),
  )

  expect(records).toMatchObject({ den: [], scout: [{ denId: null }] })
})

test('a rank is that of the reference date', () => {
  const records = { scout: [{ id: 'scout', den: 'Wolf' }] }

  const set = migrateDens(buildMigrationSet({ records, referenceDate: '2025-10-01' }))

  expect(set.records.den).toMatchObject([{ kindergartenYear: 2023 }])
})

test('the den of a queued change is sent before it', () => {
  const change = {
    operation: 'update',
    recordType: 'scout',
    recordId: 'scout',
    values: { den: 'Bear' },
  }

  const set = migrateDens(buildMigrationSet({ isReplica: true, outbox: [change] }))

  expect(set.prerequisiteChanges).toMatchObject([
    { operation: 'create', recordType: 'den', recordId: set.outbox[0].values.denId },
  ])
})
