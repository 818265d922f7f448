import type { RecordType } from '../../generated/api'

type Reference = {
  from: RecordType
  field: string
  to: RecordType
  /** What deleting the referenced record does: delete the referrer, or set `field` to null. */
  onDelete: 'cascade' | 'clear'
}

/** Mirrors server/denlight/sync/record_types.py. */
export const REFERENCES: readonly Reference[] = [
  { from: 'event', field: 'sourceId', to: 'calendarSource', onDelete: 'clear' },
  { from: 'signupSheet', field: 'eventId', to: 'event', onDelete: 'cascade' },
  { from: 'campout', field: 'eventId', to: 'event', onDelete: 'cascade' },
  { from: 'gearItem', field: 'campoutEventId', to: 'campout', onDelete: 'cascade' },
  { from: 'meeting', field: 'eventId', to: 'event', onDelete: 'clear' },
  { from: 'block', field: 'meetingId', to: 'meeting', onDelete: 'cascade' },
  { from: 'awardItem', field: 'meetingId', to: 'meeting', onDelete: 'cascade' },
  { from: 'awardItem', field: 'scoutId', to: 'scout', onDelete: 'cascade' },
]
