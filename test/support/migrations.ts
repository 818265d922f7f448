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
