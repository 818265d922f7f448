import { buildEvent } from '../../dev/seeding/records'
import { buildSheet } from '../../dev/seeding/responses'
import { pushRecords } from '../../dev/seeding/TestApi'
import { claimSpot } from '../../src/api/responses'
import { MAX_REMINDER_COUNT } from '../../src/domain/notifications/reminders'
import { buildCreate } from '../../src/domain/records/changes'
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/localTime'
import { startMeeting } from '../../src/redux/live/liveThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { REFRESH_LEAD_MS } from '../../src/redux/notifications/updateReminders'
import {
  cueSoundToggled,
  cueVibrationToggled,
  languagePreferenceChanged,
} from '../../src/redux/settings/settingsSlice'
import { createPackFixture } from '../screens/createPackFixture'
import { launchMemberApp, prepareInstallation } from './launchMemberApp'
import { AppDriver } from './support/AppDriver'
import { PLATFORMS, readReleaseBundle } from './support/ReleaseBundle'

const BUNDLES = { android: readReleaseBundle('android'), ios: readReleaseBundle('ios') }

let pack

beforeEach(async () => {
  pack = await createPackFixture()
})

function startPackMeeting({ store }) {
  store.dispatch(startMeeting(selectMeeting(store.getState(), pack.meeting.id)))
}

describe.each(PLATFORMS)('%s', (platform) => {
  const bundle = BUNDLES[platform]

  /** Starts a meeting whose first block takes 10 minutes. */
  async function launchLiveMeeting() {
    const app = await launchMemberApp(bundle, pack, 'leader')
    startPackMeeting(app)
    await app.openScreen('LiveMeeting')
    return app
  }

  test('keeps the screen awake until the live view closes', async () => {
    const app = await launchLiveMeeting()
    expect(app.nativeModules.listCalls('ReactNativeKCKeepAwake.activate')).toEqual([[]])
    expect(app.nativeModules.listCalls('ReactNativeKCKeepAwake.deactivate')).toEqual([])

    await app.openScreen('Tabs')

    expect(app.nativeModules.listCalls('ReactNativeKCKeepAwake.deactivate')).toEqual([[]])
  })

  test('plays the bundled sound at one minute left', async () => {
    const app = await launchLiveMeeting()

    await jest.advanceTimersByTimeAsync(9 * MINUTE_MS)

    const [[soundPath, soundKey]] = app.nativeModules.listCalls('RNSound.prepare')
    expect(soundPath).toBe(platform === 'ios' ? '/bundle/cue_one_minute.wav' : 'cue_one_minute')
    expect(app.nativeModules.listCalls('RNSound.play')).toEqual([[soundKey, expect.anything()]])
  })

  test('vibrates at one minute left', async () => {
    const app = await launchLiveMeeting()

    await jest.advanceTimersByTimeAsync(9 * MINUTE_MS)

    const [methodName, expectedArgs] =
      platform === 'ios' ? ['vibrate', [400]] : ['vibrateByPattern', [[0, 400], -1]]
    expect(app.nativeModules.listCalls(`Vibration.${methodName}`)).toEqual([expectedArgs])
  })

  test('schedules both cues in the background', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    const startMs = Date.now()
    startPackMeeting(app)

    await app.setAppState('background')

    expect(app.pendingNotifications.get('oneMinute').trigger.timestamp).toBe(
      startMs + 9 * MINUTE_MS,
    )
    expect(app.pendingNotifications.get('overrun').trigger.timestamp).toBe(startMs + 10 * MINUTE_MS)
  })

  test("schedules a parent's reminder a day before an event", async () => {
    const app = await launchMemberApp(bundle, pack, 'parent')

    expect([...app.pendingNotifications.values()]).toContainEqual({
      notification: expect.objectContaining({ title: pack.event.title }),
      trigger: expect.objectContaining({ timestamp: Date.parse(pack.event.start) - DAY_MS }),
    })
  })

  test('the reminders of 100 events leave room for both cues', async () => {
    await pushRecords(
      pack.leader,
      Array.from({ length: 100 }, () => buildCreate('event', buildEvent())),
    )
    const app = await launchLiveMeeting()

    await app.setAppState('background')

    expect(app.pendingNotifications.size).toBe(MAX_REMINDER_COUNT + 2)
  })

  test('the reminders of 70 shifts leave room for both cues', async () => {
    const shifts = Array.from({ length: 70 }, (_value, index) =>
      buildSheet({ eventId: pack.event.id, minutes: 1, startOffsetMinutes: index }),
    )
    await pushRecords(
      pack.leader,
      shifts.map((shift) => buildCreate('signupSheet', shift)),
    )
    await Promise.all(shifts.map(({ id }) => claimSpot(pack.leader.http, id)))
    const app = await launchLiveMeeting()

    await app.setAppState('background')

    expect(app.pendingNotifications.size).toBe(MAX_REMINDER_COUNT + 2)
  })

  test('checking off an award plays a haptic', async () => {
    const app = await launchMemberApp(bundle, pack, 'leader')
    await app.openScreen('MeetingEditor', { initialTab: 'awards', meetingId: pack.meeting.id })

    await app.pressView(app.viewTree.listViews().find(({ props }) => props.role === 'checkbox'))

    expect(app.nativeModules.listCalls('RNHapticFeedback.trigger')).toEqual([
      ['impactLight', expect.anything()],
    ])
  })
})

describe('a cue in the background', () => {
  async function scheduleOverrunCue(platform, ...settingsActions) {
    const app = await launchMemberApp(BUNDLES[platform], pack, 'leader')
    settingsActions.forEach((action) => app.store.dispatch(action))
    startPackMeeting(app)
    await app.setAppState('background')
    const { notification } = app.pendingNotifications.get('overrun')
    const channels = app.nativeModules.listCalls('NotifeeApiModule.createChannel').flat()
    return {
      channel: channels.find(({ id }) => id === notification.android.channelId),
      notification,
    }
  }

  test('is time-sensitive and has the bundled sound on iOS', async () => {
    const { notification } = await scheduleOverrunCue('ios')

    expect(notification.ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'cue_overrun.wav',
    })
  })

  test.each([
    ['soundAndVibration', [], 'cue_overrun', true],
    ['sound', [cueVibrationToggled()], 'cue_overrun', false],
    ['vibration', [cueSoundToggled()], undefined, true],
    ['silent', [cueSoundToggled(), cueVibrationToggled()], undefined, false],
  ])('uses the %s channel on Android', async (mode, settingsActions, sound, hasVibration) => {
    const { channel } = await scheduleOverrunCue('android', ...settingsActions)

    expect([channel.id, channel.sound, channel.vibration]).toEqual([
      `cue_overrun_${mode}`,
      sound,
      hasVibration,
    ])
  })
})

test("Android's headless fetch schedules the reminders of a new event", async () => {
  const bundle = BUNDLES.android
  const app = new AppDriver(bundle, await prepareInstallation(bundle, pack, 'parent'))
  await pushRecords(pack.leader, [buildCreate('event', buildEvent({ title: 'Bike Rodeo' }))])

  app.runtime.callModule('AppRegistry', 'startHeadlessTask', 1, 'BackgroundFetch', {
    taskId: 'fetch',
  })
  await app.settleApp()

  const titles = [...app.pendingNotifications.values()].map(
    ({ notification }) => notification.title,
  )
  expect(titles).toContain('Bike Rodeo')
  expect(app.nativeModules.listCalls('RNBackgroundFetch.finish')).toEqual([['fetch']])
})

test('Android is asked for a fetch shortly before the next reminder', async () => {
  const app = await launchMemberApp(BUNDLES.android, pack, 'parent')

  const dueTimes = [...app.pendingNotifications.values()].map(({ trigger }) => trigger.timestamp)
  const [[options]] = app.nativeModules.listCalls('RNBackgroundFetch.scheduleTask')
  expect(options).toMatchObject({
    enableHeadless: true,
    taskId: `fetch.${Math.min(...dueTimes) - REFRESH_LEAD_MS}`,
  })
})

test("a language change renames Android's existing channels", async () => {
  const app = await launchMemberApp(BUNDLES.android, pack, 'leader')
  startPackMeeting(app)
  await app.setAppState('background')

  app.store.dispatch(languagePreferenceChanged('es'))
  await app.setAppState('active')

  expect(app.nativeModules.listCalls('NotifeeApiModule.createChannel').flat()).toContainEqual(
    expect.objectContaining({ name: 'Cronómetro: Se acabó el tiempo' }),
  )
})
