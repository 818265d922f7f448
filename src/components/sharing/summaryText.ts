import {
  didBlockRun,
  type FinishedRun,
  getActualMinutes,
  isFinished,
  listBlocksThatRan,
} from '../../domain/live/summary'
import { joinDetails, joinLines, joinParagraphs } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import type { Block, MeetingRun, RunBlock } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { formatDuration } from '../kit/formatDuration'
import { formatPace, formatRunTimes } from '../live/runDisplay'
import {
  type FamilySource,
  formatAwards,
  formatMeetingNotes,
  type LeaderSource,
} from './messageParts'

/** Lists the blocks that ran. A finished run has their titles as they were that night. */
export function formatFamilySummary({ blocks, meeting }: FamilySource, run?: MeetingRun): string {
  const lines = listBlocksThatRan(run, isFinished(run) ? run.blocks : blocks).map(
    ({ title }) => `• ${title}`,
  )
  return joinParagraphs(
    joinLines(meeting.title, formatStandaloneDate(meeting.date, 'long')),
    lines.length > 0 && joinLines(i18n.t('sharing.text.recap'), ...lines),
    i18n.t('sharing.text.thanks'),
  )
}

export function formatLeaderSummary(
  source: LeaderSource,
  run: FinishedRun | undefined,
  timeZone: string,
): string {
  const { awards, blocks, clock, meeting, scouts } = source
  const given = awards.filter((award) => award.given)
  const pending = awards.filter((award) => !award.given)
  const blockLines = run
    ? run.blocks.map((block) => formatBlock(block, formatActualTime(block)))
    : blocks.map((block) => formatBlock(block, formatDuration(block.minutes)))
  return joinParagraphs(
    joinLines(
      meeting.title,
      joinDetails(
        formatStandaloneDate(meeting.date, 'long'),
        run && formatRunTimes(run, clock, timeZone),
      ),
      run !== undefined && formatPace(run),
    ),
    joinLines(...blockLines),
    formatAwards(i18n.t('sharing.text.given', { total: given.length }), given, scouts),
    formatAwards(i18n.t('sharing.text.notGiven', { total: pending.length }), pending, scouts),
    formatMeetingNotes(meeting),
  )
}

function formatBlock({ presenter, title }: Block | RunBlock, duration: string): string {
  return joinDetails(`• ${title}`, duration, presenter.trim())
}

function formatActualTime(block: RunBlock): string {
  return didBlockRun(block)
    ? i18n.t('sharing.text.duration', {
        actual: formatDuration(getActualMinutes(block)),
        planned: formatDuration(block.minutes),
      })
    : i18n.t('live.skipped')
}
