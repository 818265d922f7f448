import { randomBytes } from 'node:crypto'

import { type NativeModule, withConstants, withFallbackMethod } from '../NativeModules'

/** The libraries' modules that keep no state. A new native library needs an entry here. */
export function createLibraryModules(): Record<string, NativeModule> {
  return {
    FileAccess: withConstants({ CacheDir: '/cache' }),
    HtmlToPdf: { convert: async () => ({ filePath: '/cache/converted.pdf' }) },
    ImagePicker: {},
    ReactNativeKCKeepAwake: {},
    ReanimatedModule: { installTurboModule: () => true },
    RNAppleAuthModule: { isSupported: true },
    RNBackgroundFetch: {},
    RNCClipboard: {},
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true, type: 'wifi' }) },
    RNCSafeAreaContext: {},
    RNCTimePicker: {},
    RNCWebViewModule: {},
    RNDocumentPicker: {},
    RNGestureHandlerModule: {},
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    RNHapticFeedback: {},
    RNLocalize: {
      getLocales: () => [
        { countryCode: 'US', isRTL: false, languageCode: 'en', languageTag: 'en-US' },
      ],
      getTimeZone: () => 'America/Chicago',
      uses24HourClock: () => false,
    },
    RNShare: { open: async () => ({ success: true }) },
    RNSModule: {},
    RNSound: {
      getDirectories: () => ({ MainBundlePath: '/bundle' }),
      prepare: (_path: string, _key: number, _options: object, onLoad: (error: null) => void) =>
        setTimeout(() => onLoad(null)),
    },
  }
}

/** `cacheError` makes clearCachedAccessToken reject. */
export type GoogleSdkState = { cacheError?: Error; isSignedIn: boolean }

/** The fake API takes a login as its identity token. */
export function createGoogleModule(sdk: GoogleSdkState, login: string | undefined): NativeModule {
  return {
    async clearCachedAccessToken() {
      if (sdk.cacheError) {
        throw sdk.cacheError
      }
    },
    async signIn() {
      sdk.isSignedIn = true
      return { idToken: login }
    },
    async signOut() {
      sdk.isSignedIn = false
    },
  }
}

/** What the libraries' native code installs in the JavaScript context. No worklet runs. */
export function createLibraryGlobals(): object {
  const synchronizable = withFallbackMethod(() => false)
  return {
    __reanimatedModuleProxy: withFallbackMethod(() => 1, {
      getSettledUpdates: () => [],
      getStaticFeatureFlag: (name: string) => name.includes('SYNCHRONIZABLE'),
    }),
    __workletsModuleProxy: withFallbackMethod(() => ({}), {
      createSynchronizable: () => synchronizable,
      getStaticFeatureFlag: () => false,
    }),
    // Apple's button is a legacy component, whose view configuration comes from native code.
    RN$LegacyInterop_UIManager_getConstants: () => ({
      RNAppleAuthButtonViewManagerBlackContinue: { NativeProps: { cornerRadius: 'NSNumber' } },
    }),
  }
}
