import { findSupportedLanguage } from '../../src/domain/languages/languages'
import type { Services } from '../../src/global/services/Services'
import BrowserDateTimePicker from './BrowserDateTimePicker'
import { calendarDownload } from './calendarDownload'
import { cues } from './cues'
import { filePicker } from './filePicker'
import { imagePicker } from './imagePicker'
import { keepAwake } from './keepAwake'
import { localNotifications } from './localNotifications'
import { logger } from './logger'
import { notificationPermission } from './notificationPermission'
import { printer } from './printer'
import { share } from './share'

/** The stand-ins that do not depend on which API the preview uses. */
export const browserServices = {
  appLinkOrigin: window.location.origin,
  calendarDownload,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  cues,
  DateTimePicker: BrowserDateTimePicker,
  filePicker,
  haptics: { playHaptic() {} },
  imagePicker,
  keepAwake,
  locale: {
    getLanguage: () => findSupportedLanguage(navigator.languages),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => !hour12,
  },
  localNotifications,
  logger,
  network: {
    watchConnection(listener) {
      const controller = new AbortController()
      for (const type of ['online', 'offline']) {
        window.addEventListener(type, () => listener(navigator.onLine), {
          signal: controller.signal,
        })
      }
      listener(navigator.onLine)
      return () => controller.abort()
    },
  },
  notificationPermission,
  printer,
  share,
} satisfies Partial<Services>

const { hour12 } = Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
