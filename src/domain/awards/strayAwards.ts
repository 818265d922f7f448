import type { AwardItem, Event, Meeting } from '../../generated/api'
import { sortBy } from '../collections'
import { buildRecord } from '../records/buildRecord'
import { listChildren } from '../records/recordGraph'
import { findRecords, type Tables } from '../records/tables'
import { listDifferingFields } from '../records/values'

/** The awards of `source`, a meeting without blocks, and the plan in which they belong. */
type StrayAwards = { awards: AwardItem[]; source: Meeting; target: Meeting }

/** A pack night has these if one leader planned it while another added its awards offline. */
export function findStrayAwards(tables: Tables, event: Event): StrayAwards | undefined {
  if (event.type !== 'pack_night') {
    return undefined
  }
  const hasBlocks = ({ id }: Meeting): boolean =>
    findRecords(tables, 'block', 'meetingId', id).length > 0
  const listAwards = ({ id }: Meeting): AwardItem[] =>
    findRecords(tables, 'awardItem', 'meetingId', id)
  // The order makes every phone choose the same target.
  const meetings = sortBy(
    findRecords(tables, 'meeting', 'eventId', event.id),
    ({ startOffsetMinutes }) => startOffsetMinutes,
    ({ id }) => id,
  )
  const target = meetings.find(hasBlocks)
  // A title of its own shows that a leader created the meeting on purpose.
  const source = meetings.find(
    (meeting) => meeting.title === '' && !hasBlocks(meeting) && listAwards(meeting).length > 0,
  )
  return source && target && { awards: listAwards(source), source, target }
}

/** False if `meeting` has notes, attendance, a run or anything else that a delete would lose. */
export function holdsOnlyAwards(tables: Tables, meeting: Meeting): boolean {
  const { eventId, id } = meeting
  return (
    listDifferingFields(meeting, buildRecord('meeting', { eventId, id })).length === 0 &&
    listChildren(tables, 'meeting', id).every(({ recordType }) => recordType === 'awardItem')
  )
}
