import { type NativeModule, withConstants, withFallbackMethod } from '../NativeModules'
import type { Platform } from '../ReleaseBundle'

export type AppStateName = 'active' | 'background' | 'inactive'
export type ViewFrame = [x: number, y: number, width: number, height: number]

const ANIMATION_DURATION_MS = 200
export const WINDOW_SIZE = { fontScale: 1, height: 852, scale: 3, width: 393 }

// A stack unmounts a screen only when its closing animation has ended.
const ANIMATED_MODULE = {
  startAnimatingNode: (
    _id: number,
    _tag: number,
    _config: object,
    onEnd: (result: object) => void,
  ) => setTimeout(() => onEnd({ finished: true }), ANIMATION_DURATION_MS),
}

const PLATFORM_MODULES: Record<Platform, Record<string, NativeModule>> = {
  android: {
    AccessibilityInfo: {},
    DeviceEventManager: {},
    HeadlessJsTaskSupport: {},
    IntentAndroid: {},
  },
  ios: {
    AccessibilityManager: {},
    KeyboardObserver: {},
    LinkingManager: {},
    SettingsManager: withConstants({ settings: {} }),
  },
}

/** React Native's own modules, apart from networking. */
export function createCoreModules(
  platform: Platform,
  initialAppState: AppStateName,
): Record<string, NativeModule> {
  return {
    ...PLATFORM_MODULES[platform],
    Appearance: { getColorScheme: () => 'light' },
    AppState: withConstants({ initialAppState }),
    DeviceInfo: withConstants({ Dimensions: { screen: WINDOW_SIZE, window: WINDOW_SIZE } }),
    // React Native also logs each exception, and the device records the log.
    ExceptionsManager: {},
    ImageLoader: {},
    NativeAnimatedModule: ANIMATED_MODULE,
    PlatformConstants: withConstants({
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 89, patch: 1 },
      Version: 36,
    }),
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: {},
    Vibration: {},
  }
}

/** React Native's synchronous C++ modules, whose calls are too many to record. */
export function createCxxModules(
  viewFrame: ViewFrame = [0, 0, 0, 0],
): Record<string, NativeModule> {
  return {
    NativeDOMCxx: withFallbackMethod(() => undefined, {
      getChildNodes: () => [],
      linkRootNode: () => ({}),
      measureInWindow: (_view: object, onMeasure: (...frame: ViewFrame) => void) =>
        onMeasure(...viewFrame),
    }),
    NativeMicrotasksCxx: { queueMicrotask: (callback: () => void) => queueMicrotask(callback) },
    NativePerformanceCxx: withFallbackMethod(() => undefined, {
      now: () => Date.now(),
      timeOrigin: () => 0,
    }),
    // An undefined flag takes its default value.
    NativeReactNativeFeatureFlagsCxx: {},
  }
}
