import type { ImportedAward } from '../awards/planAwardImport'
import type { LocalDate } from '../time/localTime'
import { identifyAward, indexScoutAwards } from './awardIdentity'
import { getScoutGrade, type ProgressSource } from './progressSource'

/**
 * Compares each adventure or badge with all of the scout's awards by what it is, not by its name.
 * Last year's Bobcat is then no duplicate. `date` is that of the meeting which gets the awards.
 */
export function matchImportedAdventures(
  source: ProgressSource,
  awards: readonly ImportedAward[],
  date: LocalDate,
): ImportedAward[] {
  return awards.map((award) => {
    const { match } = award.recipient
    if (typeof match !== 'object') {
      return award
    }
    const advancement = identifyAward(award, getScoutGrade(source, match.id, date))
    if (!advancement) {
      return award
    }
    const existingMeetingId = indexScoutAwards(source, match.id).get(advancement.id)?.meetingId
    return { ...award, existingMeetingId, isImportable: existingMeetingId === undefined }
  })
}
