import type { CalendarSource } from '../../generated/api'
import type { ComparableEvent } from '../calendar/matchRules'
import { hashIdParts } from '../records/deriveId'

/** Derives record ids from content, so two leaders who import one calendar create the same rows. */
export class ImportIdAllocator {
  private readonly nextIndexes = new Map<string, number>()
  private readonly scopeId: string
  private readonly isIdInUse: (id: string) => boolean

  /** `scopeId` is the id of the pack, or of the local profile. */
  constructor(scopeId: string, isIdInUse: (id: string) => boolean = () => false) {
    this.scopeId = scopeId
    this.isIdInUse = isIdInUse
  }

  allocateEventId({ recurrenceId, start, title, uid }: ComparableEvent): string {
    return this.allocateId(['event', uid || start, recurrenceId, title])
  }

  allocateSourceId({ name, url }: Pick<CalendarSource, 'name' | 'url'>): string {
    return this.allocateId(['calendarSource', url || name])
  }

  private allocateId(parts: string[]): string {
    const key = JSON.stringify(parts)
    let id: string
    do {
      const repeatIndex = this.nextIndexes.get(key) ?? 0
      this.nextIndexes.set(key, repeatIndex + 1)
      id = hashIdParts([this.scopeId, ...parts, repeatIndex])
    } while (this.isIdInUse(id))
    return id
  }
}

/**
 * Returns the ids under which a source remembers an unchecked event. One survives a new UID and the
 * other an edit. Neither depends on the pack, because no record exists to recompute them from.
 */
export function listExclusionIds(event: ComparableEvent & { hasUniqueUid: boolean }): string[] {
  const { hasUniqueUid, recurrenceId, start, title, uid } = event
  const contentId = hashIdParts(['content', title, start])
  return hasUniqueUid ? [contentId, hashIdParts(['uid', uid, recurrenceId])] : [contentId]
}
