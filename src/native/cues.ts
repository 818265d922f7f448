import { Platform, Vibration } from 'react-native'
import notifee from 'react-native-notify-kit'
import Sound from 'react-native-sound'

import { CUE_KINDS, type CueKind } from '../domain/live/cues'
import { Mutex } from '../domain/Mutex'
import type { CueNotification, CueOptions, CueService } from '../global/services/Services'
import { i18n } from '../global/translations/i18n'
import { type NotificationChannel, postNotification } from './postNotification'

const SOUND_FILES: Record<CueKind, string> = {
  oneMinute: 'cue_one_minute.wav',
  overrun: 'cue_overrun.wav',
}

// Android alternates pauses and vibrations. iOS lists only the pauses between fixed vibrations.
const VIBRATION_PATTERNS: Record<CueKind, number[]> =
  Platform.OS === 'android'
    ? { oneMinute: [0, 400], overrun: [0, 400, 200, 400, 200, 400] }
    : { oneMinute: [0], overrun: [0, 600, 600] }

// Overlapping calls could schedule a cue after the later call has canceled all cues.
const scheduleMutex = new Mutex()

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
  scheduleNotifications: (notifications, options) =>
    scheduleMutex.runExclusively(() => replaceNotifications(notifications, options)),
}

export function listCueChannels(): NotificationChannel[] {
  const allOptions = [true, false].flatMap((hasSound) =>
    [true, false].map((hasVibration) => ({ hasSound, hasVibration })),
  )
  return CUE_KINDS.flatMap((kind) => allOptions.map((options) => buildCueChannel(kind, options)))
}

function buildCueChannel(kind: CueKind, options: CueOptions): NotificationChannel {
  const mode = getCueMode(options)
  return {
    id: `cue_${kind}_${mode}`,
    name: i18n.t(`notifications.cueChannels.${mode}`, { cue: i18n.t(`live.cues.${kind}`) }),
    hasVibration: options.hasVibration,
    sound: options.hasSound ? SOUND_FILES[kind] : undefined,
  }
}

function getCueMode({ hasSound, hasVibration }: CueOptions) {
  if (hasSound) {
    return hasVibration ? 'soundAndVibration' : 'sound'
  }
  return hasVibration ? 'vibration' : 'silent'
}

async function replaceNotifications(
  notifications: CueNotification[],
  options: CueOptions,
): Promise<void> {
  await notifee.cancelTriggerNotifications([...CUE_KINDS])
  for (const { body, dueAt, kind, title } of notifications) {
    const channel = buildCueChannel(kind, options)
    await postNotification({ id: kind, title, body, channel, dueAt, isTimeSensitive: true })
  }
}
