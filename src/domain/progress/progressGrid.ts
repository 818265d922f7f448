import { type Advancement, isBadge } from './advancements'
import type { DenYear } from './denYear'
import { listScoutAdventures, type ScoutProgress } from './scoutProgress'

/** Returns the den's adventures, then the other electives that any of `scouts` has begun. */
export function listTrackedAdventures(
  denYear: DenYear,
  scouts: readonly ScoutProgress[] = denYear.scouts,
): Advancement[] {
  const begunAdventures = listScoutAdventures(scouts).filter(
    ({ adventure, completedOn, finishedCount }) =>
      (completedOn || finishedCount > 0) && !isBadge(adventure),
  )
  return [...new Set([...denYear.adventures, ...begunAdventures].map(({ adventure }) => adventure))]
}
