import type { Services } from '../../src/global/services/Services'

let wakeLock: Promise<WakeLockSentinel | undefined> | undefined

/** Holds the browser's wake lock where it is granted, and shows the request as data-keep-awake. */
export const keepAwake: Services['keepAwake'] = {
  setKeepAwake(isActive) {
    document.body.dataset.keepAwake = String(isActive)
    wakeLock?.then((lock) => lock?.release())
    wakeLock = isActive ? navigator.wakeLock.request().catch(() => undefined) : undefined
  },
}
