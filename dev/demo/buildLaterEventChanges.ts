import { v4 as createUuid } from 'uuid'

import { buildCreate, buildUpdate, type Change } from '../../src/domain/records/changes'
import type { DemoEvents } from './buildEvents'

/** Cancels one event, moves another, and attributes a third to an imported calendar file. */
export function buildLaterEventChanges({ foodDrive, hike, tigerMeeting }: DemoEvents): Change[] {
  const now = new Date().toISOString()
  const sourceId = createUuid()
  const { end, isAllDay, location, notes, start, title } = foodDrive
  return [
    buildUpdate('event', hike, {
      canceledAt: now,
      cancelReason: 'The trail is closed for repairs.',
    }),
    buildUpdate('event', tigerMeeting, { location: 'Fire Station 3' }),
    buildCreate('calendarSource', { id: sourceId, lastImportedAt: now, name: 'District calendar' }),
    buildUpdate('event', foodDrive, {
      lastImportedValues: { end, isAllDay, location, notes, start, title },
      sourceId,
      sourceUid: 'food-drive',
    }),
  ]
}
