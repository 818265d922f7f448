import { Platform, Vibration } from 'react-native'
import notifee, { AndroidImportance, TriggerType } from 'react-native-notify-kit'
import Sound from 'react-native-sound'

import { CUE_KINDS } from '../domain/live/cues'
import type { CueKind } from '../domain/live/liveRun'
import type { CueService } from '../global/services/Services'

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
    // The Playback category is audible with the ring switch off. `true` keeps other audio playing.
    Sound.setCategory('Playback', true)
    const sound: Sound = new Sound(SOUND_FILES[kind], Sound.MAIN_BUNDLE, () =>
      sound.play(() => sound.release()),
    )
  },
  playVibration(kind) {
    Vibration.vibrate(VIBRATION_PATTERNS[kind])
  },
  async scheduleNotifications(notifications, { hasSound }) {
    await notifee.cancelTriggerNotifications([...CUE_KINDS])
    for (const { body, dueAt, kind, title } of notifications.filter(
      (cue) => cue.dueAt > Date.now(),
    )) {
      const sound = hasSound ? { sound: 'default' } : {}
      const channelId = await notifee.createChannel({
        id: hasSound ? 'cues' : 'silent-cues',
        name: 'Meeting timer',
        importance: AndroidImportance.HIGH,
        ...sound,
      })
      await notifee.createTriggerNotification(
        {
          id: kind,
          title,
          body,
          android: { channelId, pressAction: { id: 'default' } },
          ios: sound,
        },
        { type: TriggerType.TIMESTAMP, timestamp: dueAt },
      )
    }
  },
}
