import { createFakeApi, createFakeCredential } from '../../dev/fakeApi/createFakeApi'
import { createMemoryStorage, createTokenStorage } from '../../dev/standIns/memoryStorage'
import type { Services } from '../../src/global/services/Services'
import { createTestImagePicker } from './services/imagePicker'
import { createTestLocalNotifications } from './services/localNotifications'
import { createTestLogger } from './services/logger'
import { createTestPrinter } from './services/printer'
import { createTestPushGateway } from './services/pushGateway'

/** Inert stand-ins over the fake API. A test overrides those that it observes. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const connection = { ...createFakeApi(), ...overrides }
  return {
    ...connection,
    appLinkOrigin: 'https://denlight.example',
    calendarDownload: { downloadCalendar: async () => ({ status: 404, bytes: new Uint8Array() }) },
    clipboard: { copyText() {} },
    cues: { playSound() {}, playVibration() {}, async scheduleNotifications() {} },
    DateTimePicker: () => null,
    filePicker: { pickFile: async () => ({ status: 'canceled' }) },
    haptics: { playHaptic() {} },
    identity: { requestCredential: (provider) => createFakeCredential(provider, 'Maria Lopez') },
    imagePicker: createTestImagePicker(),
    keepAwake: { setKeepAwake() {} },
    locale: {
      getLanguage: () => 'en',
      getTimeZone: () => 'America/Chicago',
      uses24HourClock: () => false,
    },
    localNotifications: createTestLocalNotifications(),
    logger: createTestLogger(),
    network: { watchConnection: () => () => {} },
    notificationPermission: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      async openSettings() {},
    },
    printer: createTestPrinter(),
    pushGateway: createTestPushGateway(connection),
    share: { async shareText() {}, async shareFile() {} },
    storage: createMemoryStorage(),
    tokenStorage: createTokenStorage(createMemoryStorage()),
    ...overrides,
  }
}
