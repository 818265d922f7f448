import { v4 as createUuid } from 'uuid'

import type { AwardItem } from '../../generated/api'
import type { ResolvedMeeting } from '../meetings/meeting'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { deriveId } from '../records/deriveId'
import type { Advancement } from './advancements'
import {
  type AwardName,
  getAwardAdventureId,
  getAwardDate,
  identifyAward,
  indexScoutAwards,
} from './awardIdentity'
import { getScoutGrade, type ProgressSource } from './progressSource'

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
export function buildNamedAward(
  source: ProgressSource,
  meeting: Pick<ResolvedMeeting, 'date' | 'id'>,
  scoutId: string,
  name: AwardName,
): Change {
  const values = { isConfirmed: true, meetingId: meeting.id, scoutId }
  const advancement = identifyAward(name, getScoutGrade(source, scoutId, meeting.date))
  if (!advancement) {
    return buildCreate('awardItem', { ...values, award: name.award, id: createUuid() })
  }
  const existingAward = indexScoutAwards(source, scoutId).get(advancement.id)
  return existingAward
    ? buildUpdate('awardItem', existingAward, { isConfirmed: true })
    : buildAdvancementAward(source, advancement, values)
}

/**
 * An id stands for one adventure, so a name that denotes another replaces the record. Returns null
 * if the scout already has that award.
 */
export function buildAwardRename(
  source: ProgressSource,
  item: AwardItem,
  award: string,
): Change[] | null {
  const date = getAwardDate(source, item)
  const grade = date === undefined ? undefined : getScoutGrade(source, item.scoutId, date)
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
