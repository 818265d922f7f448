import type { Event } from '../../generated/api'
import { buildDelete, buildUpdate, type Change } from '../records/changes'
import { listRecords, type Tables } from '../records/tables'
import { convertStoredEvents } from './comparableEvents'
import { listExclusionIds } from './importIds'

/** Also excludes imported events from their source, so that the next import leaves them out. */
export function buildEventDeletes(tables: Tables, events: readonly Event[]): Change[] {
  const exclusions = listRecords(tables, 'calendarSource').flatMap((source) => {
    const sourceEvents = events.filter(({ sourceId }) => sourceId === source.id)
    // A stored event does not record whether its UID was unique, so only its content identifies it.
    const exclusionIds = convertStoredEvents(sourceEvents).flatMap((event) =>
      listExclusionIds({ ...event, hasUniqueUid: false }),
    )
    const excludedEventIds = [...source.excludedEventIds, ...exclusionIds]
    return exclusionIds.length > 0
      ? [buildUpdate('calendarSource', source, { excludedEventIds })]
      : []
  })
  return [...events.map((event) => buildDelete('event', event)), ...exclusions]
}
