import type { MeetingSummary } from '../../domain/live/summary'
import { getPace } from '../../domain/live/timing'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import type { Block } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import {
  type FamilySource,
  formatAwards,
  formatMeetingNotes,
  joinLines,
  joinParagraphs,
  type LeaderSource,
} from './messageParts'

/** `blocks` are the blocks that were run. */
export function formatFamilySummary({ blocks, meeting }: FamilySource): string {
  const lines = blocks.map(({ title }) => `• ${title}`)
  return joinParagraphs(
    joinLines(meeting.title, formatDate(meeting.date, 'long')),
    lines.length > 0 && joinLines(i18n.t('sharing.text.recap'), ...lines),
    i18n.t('sharing.text.thanks'),
  )
}

export function formatLeaderSummary(source: LeaderSource, summary: MeetingSummary): string {
  const { awards, clock, meeting, scouts } = source
  const given = awards.filter((award) => award.given)
  const pending = awards.filter((award) => !award.given)
  const times = clock.formatTimeRange(summary.startTime, summary.endTime)
  const blockLines = summary.blocks.map((block) =>
    joinDetails(`• ${block.title}`, formatDuration(block, summary), block.presenter.trim()),
  )
  return joinParagraphs(
    joinLines(
      meeting.title,
      joinDetails(formatDate(meeting.date, 'long'), times),
      summary.isTimed && formatPace(summary),
    ),
    joinLines(...blockLines),
    formatAwards(i18n.t('sharing.text.given', { total: given.length }), given, scouts),
    formatAwards(i18n.t('sharing.text.notGiven', { total: pending.length }), pending, scouts),
    formatMeetingNotes(meeting),
  )
}

/** "Ended 4 min late" */
export function formatPace({ minutesLate }: MeetingSummary): string {
  return i18n.t(`live.summary.pace.${getPace(minutesLate)}`, { count: Math.abs(minutesLate) })
}

function formatDuration({ actualSeconds, minutes }: Block, { isTimed }: MeetingSummary): string {
  if (!isTimed) {
    return i18n.t('common.minutes', { count: minutes })
  }
  return actualSeconds === null
    ? i18n.t('live.skipped')
    : i18n.t('sharing.text.duration', { actual: Math.round(actualSeconds / 60), planned: minutes })
}
