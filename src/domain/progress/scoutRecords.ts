import type { AdventureProgress, AwardItem, Meeting, Scout } from '../../generated/api'
import { groupBy } from '../collections'
import { findRecords, listRecords, type Tables } from '../records/tables'

/** The records that one scout's progress is derived from. */
export type ScoutRecords = {
  awardItems: readonly AwardItem[]
  meetings: readonly Meeting[]
  progressRecords: readonly AdventureProgress[]
  scout: Scout
}

export function findScoutRecords(tables: Tables, scout: Scout): ScoutRecords {
  return {
    awardItems: findRecords(tables, 'awardItem', 'scoutId', scout.id),
    meetings: findRecords(tables, 'meeting', 'expectedScoutIds', scout.id),
    progressRecords: findRecords(tables, 'adventureProgress', 'scoutId', scout.id),
    scout,
  }
}

/**
 * Like findScoutRecords for each scout, but limited to `meetings`. It filters each table once, which
 * costs a fraction of the indexes that findRecords builds on first use.
 */
export function listRosterRecords(
  tables: Tables,
  roster: readonly Scout[],
  meetings: readonly Meeting[],
): ScoutRecords[] {
  const scoutIds = new Set(roster.map(({ id }) => id))
  const awardItems = groupByScout(listRecords(tables, 'awardItem'), scoutIds)
  const progressRecords = groupByScout(listRecords(tables, 'adventureProgress'), scoutIds)
  return roster.map((scout) => ({
    awardItems: awardItems.get(scout.id) ?? [],
    meetings: meetings.filter(({ expectedScoutIds }) => expectedScoutIds.includes(scout.id)),
    progressRecords: progressRecords.get(scout.id) ?? [],
    scout,
  }))
}

function groupByScout<Item extends { scoutId: string }>(
  items: readonly Item[],
  scoutIds: ReadonlySet<string>,
): Map<string, Item[]> {
  return groupBy(
    items.filter(({ scoutId }) => scoutIds.has(scoutId)),
    ({ scoutId }) => scoutId,
  )
}
