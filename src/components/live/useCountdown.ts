import { useTranslation } from 'react-i18next'

import { findReachedCue } from '../../domain/live/cues'
import type { CueKind, LiveRun } from '../../domain/live/liveRun'
import { formatCountdown, getAllottedMs, getRemainingMs } from '../../domain/live/timing'
import { MINUTE_MS } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import { useClockValue } from '../hooks/useClockValue'

const POLL_INTERVAL_MS = 200
const CUE_TONES: Record<CueKind, Tone> = { oneMinute: 'orange', overrun: 'danger' }

type Countdown = {
  caption: string
  remainingFraction: number
  text: string
  /** Neutral while paused, otherwise the tone of the last cue reached, if any. */
  tone: Tone | undefined
}

/** Renders its component once a second, so only the timer itself should call it. */
export function useCountdown(run: LiveRun, block: Block): Countdown {
  const { t } = useTranslation()
  const text = useClockValue(
    (now) => formatCountdown(getRemainingMs(run, block, now)),
    POLL_INTERVAL_MS,
  )
  const now = Date.now()
  const allottedMs = getAllottedMs(run, block)
  const cue = findReachedCue(run, block, now)
  const isPaused = run.resumedAt === null
  const runningCaption = cue
    ? t(`live.captions.${cue}`)
    : t('live.captions.remaining', { count: allottedMs / MINUTE_MS })
  return {
    caption: isPaused ? t('live.captions.paused') : runningCaption,
    remainingFraction: getRemainingMs(run, block, now) / allottedMs,
    text,
    tone: isPaused ? 'neutral' : cue && CUE_TONES[cue],
  }
}
