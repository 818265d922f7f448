import { groupBy, sortBy } from '../../collections'
import { getInstantMs } from './dateValues'
import { readText } from './properties'
import type { Schedule } from './readSchedule'

export function sortRevisions(schedules: Schedule[]): Schedule[] {
  return sortBy(schedules, readSequence)
}

/**
 * Drops each of `masters` that a higher SEQUENCE replaces. They have one UID and are in SEQUENCE
 * order. Producers also give distinct events one UID, so a revision must keep the title or the
 * start, and two distinct events with one SEQUENCE show that the UID identifies nothing.
 */
export function omitSupersededMasters(masters: Schedule[]): Schedule[] {
  const revisions = [...groupBy(masters, readSequence).values()]
  if (revisions.some((copies) => new Set(copies.map(formatContentKey)).size > 1)) {
    return masters
  }
  return revisions.flatMap((copies, index) => {
    const nextRevision = revisions[index + 1]?.[0]
    return nextRevision && isSameEvent(copies[0]!, nextRevision) ? [] : copies
  })
}

/** A title may gain or lose words such as "(postponed)". */
function isSameEvent(left: Schedule, right: Schedule): boolean {
  return (
    getInstantMs(left.start) === getInstantMs(right.start) ||
    readTitle(left).includes(readTitle(right)) ||
    readTitle(right).includes(readTitle(left))
  )
}

function formatContentKey(schedule: Schedule): string {
  return `${getInstantMs(schedule.start)} ${readTitle(schedule)}`
}

function readTitle({ component }: Schedule): string {
  return readText(component, 'SUMMARY').toLowerCase()
}

function readSequence({ component }: Schedule): number {
  return Number(readText(component, 'SEQUENCE')) || 0
}
