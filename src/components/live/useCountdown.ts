import { useTranslation } from 'react-i18next'

import { type CueKind, findReachedCue } from '../../domain/live/cues'
import type { LiveSession } from '../../domain/live/liveRun'
import { formatCountdown, getAllottedMinutes, getRemainingMs } from '../../domain/live/timing'
import { MINUTE_MS } from '../../domain/time/localTime'
import type { Tone } from '../../global/theme/colors'
import { formatDuration } from '../kit/formatDuration'
import { useRunClock } from './useRunClock'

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
export function useCountdown(session: LiveSession): Countdown {
  const { clockSkewMs, currentBlock, run } = session
  const { t } = useTranslation()
  const text = useRunClock(
    session,
    (now) => formatCountdown(getRemainingMs(run, currentBlock, now)),
    POLL_INTERVAL_MS,
  )
  const now = Date.now() + clockSkewMs
  const allottedMinutes = getAllottedMinutes(currentBlock)
  const cue = findReachedCue(run, currentBlock, now)
  const runningCaption = cue
    ? t(`live.captions.${cue}`)
    : t('live.captions.remaining', { duration: formatDuration(allottedMinutes) })
  return {
    caption: run.isPaused ? t('live.captions.paused') : runningCaption,
    remainingFraction: getRemainingMs(run, currentBlock, now) / (allottedMinutes * MINUTE_MS),
    text,
    tone: run.isPaused ? 'neutral' : cue && CUE_TONES[cue],
  }
}
