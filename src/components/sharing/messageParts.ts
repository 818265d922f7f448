import { groupAwards } from '../../domain/awards/awardList'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { calculateEndTime } from '../../domain/meetings/schedule'
import { formatScoutName } from '../../domain/scouts/names'
import type { RosterScout } from '../../domain/scouts/roster'
import { joinDetails, joinLines } from '../../domain/text'
import { type ClockFormat, formatStandaloneDate } from '../../domain/time/formatting'
import type { AwardItem, Block } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { formatDen } from '../dens/denDisplay'

/** The published fields. A families version takes this type, so it cannot read any other field. */
export type FamilySource = {
  blocks: readonly Pick<Block, 'id' | 'minutes' | 'title'>[]
  clock: ClockFormat
  meeting: Pick<ResolvedMeeting, 'date' | 'startTime' | 'title'>
}

export type LeaderSource = {
  awards: readonly AwardItem[]
  blocks: Block[]
  clock: ClockFormat
  meeting: ResolvedMeeting
  scouts: readonly RosterScout[]
}

/** The title, then the date and the planned times. */
export function formatHeading({ blocks, clock, meeting }: FamilySource): string {
  const { date, startTime, title } = meeting
  const times = clock.formatTimeRange(startTime, calculateEndTime(startTime, blocks))
  return joinLines(title, joinDetails(formatStandaloneDate(date, 'long'), times))
}

/** Returns '' if the meeting has no notes. */
export function formatMeetingNotes({ notes }: ResolvedMeeting): string {
  return notes.trim() && joinLines(i18n.t('sharing.text.notes'), notes.trim())
}

/** One line per scout under `heading`. Returns '' if `awards` is empty. */
export function formatAwards(
  heading: string,
  awards: readonly AwardItem[],
  scouts: readonly RosterScout[],
): string {
  const lines = groupAwards(awards, scouts).flatMap(({ den, recipients }) =>
    recipients.map((recipient) => {
      // Semicolons, because some adventure names contain commas.
      const awardNames = recipient.awards.map(({ award }) => award).join('; ')
      return `• ${formatScoutName(recipient.scout)} (${formatDen(den)}): ${awardNames}`
    }),
  )
  return lines.length > 0 ? joinLines(heading, ...lines) : ''
}
