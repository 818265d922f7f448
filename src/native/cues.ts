import { Platform, Vibration } from 'react-native'
import notifee from 'react-native-notify-kit'
import Sound from 'react-native-sound'

import { CUE_KINDS } from '../domain/live/cues'
import type { CueKind } from '../domain/live/liveRun'
import { serializeCalls } from '../domain/notifications/serializeCalls'
import type { CueService } from '../global/services/Services'
import { i18n } from '../global/translations/i18n'
import { postNotification } from './postNotification'

const SOUND_FILES: Record<CueKind, string> = {
  oneMinute: 'cue_one_minute.wav',
  overrun: 'cue_overrun.wav',
}

// Android alternates pauses and vibrations. iOS lists only the pauses between fixed vibrations.
const VIBRATION_PATTERNS: Record<CueKind, number[]> =
  Platform.OS === 'android'
    ? { oneMinute: [0, 400], overrun: [0, 400, 200, 400, 200, 400] }
    : { oneMinute: [0], overrun: [0, 600, 600] }

export const cues: CueService = {
  playSound(kind) {
    // AppDelegate.swift sets the audio category on iOS. Android uses the media volume.
    const sound: Sound = new Sound(SOUND_FILES[kind], Sound.MAIN_BUNDLE, () =>
      sound.play(() => sound.release()),
    )
  },
  playVibration(kind) {
    Vibration.vibrate(VIBRATION_PATTERNS[kind])
  },
  // Overlapping calls could schedule a cue after the later call has canceled all cues.
  scheduleNotifications: serializeCalls(async (notifications, { hasSound }) => {
    const variant = hasSound ? 'audible' : 'silent'
    const name = i18n.t(`notifications.cueChannels.${variant}`)
    const channel = { id: `${variant}_cues`, name, hasSound }
    await notifee.cancelTriggerNotifications([...CUE_KINDS])
    for (const { body, dueAt, kind, title } of notifications) {
      await postNotification({ id: kind, title, body, channel, dueAt })
    }
  }),
}
