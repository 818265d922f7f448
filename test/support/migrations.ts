import { type MigrationSet, NO_UNSENT_CHANGES } from '../../src/domain/migrations/MigrationSet'

export const PROFILE_ID = '3f0c9a52-6d1e-4b7a-8c24-91e5d7b0a6f3'

export function buildMigrationSet(overrides: Partial<MigrationSet> = {}): MigrationSet {
  return {
    ...NO_UNSENT_CHANGES,
    ownerId: PROFILE_ID,
    isReplica: false,
    timeZone: 'America/Chicago',
    referenceDate: '2027-01-08',
    records: {},
    ...overrides,
  }
}

const CONVERTED_FIELDS: Record<string, string[]> = {
  block: ['actualSeconds'],
  calendarSource: ['dens'],
  campout: ['depart', 'destination', 'return'],
  event: ['dens'],
  meeting: ['date', 'eventId', 'startTime', 'title'],
  scout: ['den'],
}

/** Returns a version 1 record without the fields that a step converts, and its own test covers. */
export function omitConvertedFields(recordType: string, record: object) {
  const fields = Object.entries(record)
  return Object.fromEntries(
    fields.filter(([name]) => !CONVERTED_FIELDS[recordType]?.includes(name)),
  )
}
