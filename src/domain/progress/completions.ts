import type { AwardItem } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { type Advancement, isBadge } from './advancements'
import type { DenYear } from './denYear'
import { listScoutAdventures, type ScoutAdventure, type ScoutProgress } from './scoutProgress'

export type AwardedAdventure = ScoutAdventure & { award: AwardItem }
export type AdventureGroup = { adventure: Advancement; entries: ScoutAdventure[] }

/** Returns the completed adventures and ranks that no meeting's award list has. */
export function listDueAwards(scouts: readonly ScoutProgress[]): ScoutAdventure[] {
  return listScoutAdventures(scouts).filter(({ award, completedOn }) => completedOn && !award)
}

/** Returns the earned awards that are on a meeting's list and not handed out. */
export function listPendingAwards(scouts: readonly ScoutProgress[]): AwardedAdventure[] {
  return listAwardedAdventures(scouts).filter(
    ({ award, completedOn }) => completedOn && !award.given,
  )
}

/** Returns the awards that progress added, and that a correction has since left unearned. */
export function listUnearnedAwards(scouts: readonly ScoutProgress[]): AwardedAdventure[] {
  return listAwardedAdventures(scouts).filter(({ completedOn }) => !completedOn)
}

export function listCompletions(scouts: readonly ScoutProgress[]): ScoutAdventure[] {
  return listScoutAdventures(scouts).filter(({ completedOn }) => completedOn)
}

/** Includes archived scouts, whose work Scoutbook needs too. */
export function listDenCompletions({ formerScouts, scouts }: DenYear): ScoutAdventure[] {
  return listCompletions([...scouts, ...formerScouts])
}

export function listUnenteredCompletions(denYear: DenYear): ScoutAdventure[] {
  return listDenCompletions(denYear).filter(({ isEntered }) => !isEntered)
}

/** Orders the groups by name, with badges last. */
export function groupByAdventure(entries: readonly ScoutAdventure[]): AdventureGroup[] {
  const groups = [...groupBy(entries, ({ adventure }) => adventure.id).values()].map((group) => ({
    adventure: group[0]!.adventure,
    entries: group,
  }))
  return sortBy(
    groups,
    ({ adventure }) => Number(isBadge(adventure)),
    ({ adventure }) => adventure.name,
  )
}

function listAwardedAdventures(scouts: readonly ScoutProgress[]): AwardedAdventure[] {
  return listScoutAdventures(scouts).filter(
    (entry): entry is AwardedAdventure => entry.award !== undefined,
  )
}
