import oneMinuteSoundUrl from '../../src/assets/sounds/cue_one_minute.wav'
import overrunSoundUrl from '../../src/assets/sounds/cue_overrun.wav'
import type { CueService } from '../../src/global/services/Services'

const SOUND_URLS = { oneMinute: oneMinuteSoundUrl, overrun: overrunSoundUrl }

const playedKinds: string[] = []
let timers: ReturnType<typeof setTimeout>[] = []

/** Plays the cue sounds, and lists those played so far as data-played-cues. */
export const cues: CueService = {
  playSound(kind) {
    playedKinds.push(kind)
    document.body.dataset.playedCues = playedKinds.join(' ')
    // Browsers block sound before the first interaction with a page.
    if (navigator.userActivation.hasBeenActive) {
      new Audio(SOUND_URLS[kind]).play()
    }
  },
  playVibration() {
    document.body.animate({ translate: ['-3px', '3px'] }, { duration: 60, iterations: 5 })
  },
  async scheduleNotifications(notifications, { hasSound }) {
    timers.forEach((timer) => clearTimeout(timer))
    timers = (hasSound ? notifications : []).map(({ dueAt, kind }) =>
      setTimeout(() => cues.playSound(kind), dueAt - Date.now()),
    )
  },
}
