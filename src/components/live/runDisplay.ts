import { findCurrentIndex, type LiveSession } from '../../domain/live/liveRun'
import {
  didBlockRun,
  type FinishedRun,
  getActualMinutes,
  summarizeRun,
} from '../../domain/live/summary'
import { getPace } from '../../domain/live/timing'
import { joinDetails } from '../../domain/text'
import type { ClockFormat } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import type { RunBlock } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { formatDuration } from '../kit/formatDuration'

/** For the live view's header and footer, where larger text would take the timer's space. */
export const MAX_PINNED_FONT_SCALE = 1.4

/** "Block 3 of 6", or "Practice · 3 of 6" */
export function formatPosition({ role, run }: LiveSession): string {
  return i18n.t(role === 'practice' ? 'live.practice.position' : 'live.position', {
    position: findCurrentIndex(run) + 1,
    total: run.blocks.length,
  })
}

/** "9 min behind" or "On time" */
export function formatLivePace(minutesBehind: number): string {
  return i18n.t(`live.pace.${getPace(minutesBehind)}`, {
    duration: formatDuration(Math.abs(minutesBehind)),
  })
}

/** "Ended 4 min late" */
export function formatPace(run: FinishedRun, style: 'pace' | 'shortPace' = 'pace'): string {
  const { minutesLate } = summarizeRun(run)
  return i18n.t(`live.summary.${style}.${getPace(minutesLate)}`, {
    duration: formatDuration(Math.abs(minutesLate)),
  })
}

/** "6:36–7:40 PM" */
export function formatRunTimes(run: FinishedRun, clock: ClockFormat, timeZone: string): string {
  return clock.formatTimeRange(
    convertToLocal(run.startedAt, timeZone).time,
    convertToLocal(run.endedAt, timeZone).time,
  )
}

/** "2 of 6 run · Flags (5 min) · Relay (22 min)" */
export function formatRunBlocks(blocks: readonly RunBlock[]): string {
  const times = blocks.filter(didBlockRun).map((block) =>
    i18n.t('live.blockTime', {
      duration: formatDuration(getActualMinutes(block)),
      title: block.title,
    }),
  )
  return joinDetails(
    i18n.t('live.runCount', { count: times.length, total: blocks.length }),
    ...times,
  )
}
