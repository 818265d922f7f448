import type { AwardItem } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { getAwardKey } from './awardNames'
import type { Recipient, RecipientAward } from './matchRecipients'

export type ImportedAward = RecipientAward & {
  /** The meeting that already lists this award for this scout. */
  existingMeetingId: string | undefined
  /** False for a duplicate that cannot be added a second time. */
  isImportable: boolean
  key: string
  recipient: Recipient
}

/**
 * Lists each award of the matched `recipients` once, in file order. Where several meetings already
 * list an award, `existingMeetingId` prefers `meetingId`.
 */
export function planAwardImport(
  recipients: readonly Recipient[],
  existingAwards: readonly AwardItem[],
  meetingId: string,
): ImportedAward[] {
  const existingByKey = groupBy(existingAwards, getAwardKey)
  const importedByKey = new Map<string, ImportedAward>()
  for (const recipient of sortBy(recipients, ({ index }) => index)) {
    const { awards, index, match } = recipient
    if (match === undefined || match === 'omitted') {
      continue
    }
    for (const { award, statedRank } of awards) {
      const nameKey = getAwardKey({ award, scoutId: match === 'new' ? `new-${index}` : match.id })
      // A file can list last year's Bobcat beside this year's.
      const hasSeveralRanks = awards.some(
        (other) =>
          other.award === award &&
          other.statedRank &&
          statedRank &&
          other.statedRank !== statedRank,
      )
      const key = hasSeveralRanks ? `${nameKey} ${statedRank}` : nameKey
      const meetingIds = existingByKey.get(nameKey)?.map((existing) => existing.meetingId) ?? []
      const existingMeetingId = meetingIds.includes(meetingId) ? meetingId : meetingIds[0]
      const isImportable = existingMeetingId !== meetingId
      importedByKey.set(key, { award, existingMeetingId, isImportable, key, recipient, statedRank })
    }
  }
  return [...importedByKey.values()]
}

/** Returns the distinct recipients of `awards` that need a new roster entry. */
export function listNewRecipients(awards: readonly ImportedAward[]): Recipient[] {
  const recipients = new Set(awards.map(({ recipient }) => recipient))
  return [...recipients].filter(({ match }) => match === 'new')
}
