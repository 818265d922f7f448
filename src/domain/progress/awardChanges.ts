import { v4 as createUuid } from 'uuid'

import type { AwardItem } from '../../generated/api'
import { getAwardKey } from '../awards/awardNames'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { deriveId } from '../records/deriveId'
import { findRecords } from '../records/tables'
import type { Advancement } from './advancements'
import {
  type AwardName,
  getAwardAdventureId,
  getAwardDate,
  identifyAward,
  indexScoutAwards,
} from './awardIdentity'
import { findMeeting, getScoutGrade, type ProgressSource } from './progressSource'

export type NamedAward = AwardName & Pick<AwardItem, 'meetingId' | 'scoutId'>

type AwardValues = Partial<AwardItem> & Pick<AwardItem, 'meetingId' | 'scoutId'>

/** The id is derived, so leaders who each add this award for the scout create one record. */
export function buildAdvancementAward(
  { directory }: ProgressSource,
  advancement: Advancement,
  values: AwardValues,
): Change {
  return buildCreate('awardItem', {
    ...values,
    id: deriveId(directory.packId, 'awardItem', values.scoutId, advancement.id),
    adventureId: advancement.id,
    award: advancement.name,
  })
}

/** Adds an award that a leader entered or imported, or confirms the one that the scout has. */
export function buildNamedAward(source: ProgressSource, namedAward: NamedAward): Change {
  const { award, meetingId, scoutId } = namedAward
  const date = findMeeting(source, meetingId)?.date
  const advancement = identifyAward(
    namedAward,
    date ? getScoutGrade(source, scoutId, date) : undefined,
  )
  const existingAward = advancement
    ? indexScoutAwards(source, scoutId).get(advancement.id)
    : findRecords(source.tables, 'awardItem', 'scoutId', scoutId).find(
        (item) => item.meetingId === meetingId && getAwardKey(item) === getAwardKey(namedAward),
      )
  if (existingAward) {
    return buildUpdate('awardItem', existingAward, { isConfirmed: true })
  }
  const values = { isConfirmed: true, meetingId, scoutId }
  return advancement
    ? buildAdvancementAward(source, advancement, values)
    : buildCreate('awardItem', { ...values, award, id: createUuid() })
}

/**
 * An id is derived from one adventure, so a name that denotes another replaces the record. Returns null
 * if the scout already has that award.
 */
export function buildAwardRename(
  source: ProgressSource,
  item: AwardItem,
  award: string,
): Change[] | null {
  const date = getAwardDate(source, item)
  const grade = date ? getScoutGrade(source, item.scoutId, date) : undefined
  const advancement = identifyAward({ award }, grade)
  if (award === item.award || advancement?.id === getAwardAdventureId(source, item)) {
    return [buildUpdate('awardItem', item, { award: item.adventureId ? item.award : award })]
  }
  if (advancement && indexScoutAwards(source, item.scoutId).has(advancement.id)) {
    return null
  }
  const values = { ...item, isConfirmed: true }
  return [
    buildDelete('awardItem', item),
    advancement
      ? buildAdvancementAward(source, advancement, values)
      : buildCreate('awardItem', { ...values, adventureId: '', award, id: createUuid() }),
  ]
}
