import { name as appName } from '../../../app.json'
import type { SocketConnection } from '../../../src/global/services/Services'
import { BundleRuntime } from './BundleRuntime'
import {
  type AppStateName,
  createCoreModules,
  createCxxModules,
  type ViewFrame,
  WINDOW_SIZE,
} from './modules/coreModules'
import {
  createGoogleModule,
  createLibraryGlobals,
  createLibraryModules,
  type GoogleSdkState,
} from './modules/libraryModules'
import {
  createNetworkingModule,
  createWebSocketModule,
  type NetworkOptions,
} from './modules/networkModules'
import { createNotifeeModule, type PendingNotifications } from './modules/notifeeModule'
import {
  createAsyncStorageModule,
  createKeychainModule,
  DeviceStorage,
} from './modules/storageModules'
import { type EmitEvent, type NativeModule, NativeModules } from './NativeModules'
import type { Platform, ReleaseBundle } from './ReleaseBundle'
import { ViewTree } from './ViewTree'

export type DeviceOptions = NetworkOptions & {
  appState?: AppStateName
  /** The login of the account that Google's dialog returns. */
  googleLogin?: string
  /** Another device's storage, to simulate a restart. */
  storage?: DeviceStorage
  /** The result of measureInWindow for every view. */
  viewFrame?: ViewFrame
}

export const SAFE_AREA_INSETS = { bottom: 34, left: 0, right: 0, top: 59 }
const ROOT_TAG = 1
const WARNING_LOG_LEVEL = 2

/** Runs a release bundle over stand-ins for everything native. */
export class Device {
  /** Exceptions, console warnings and errors, and text outside a Text. */
  readonly errors: string[] = []
  readonly googleSdk: GoogleSdkState = { isSignedIn: false }
  readonly nativeModules = new NativeModules()
  readonly openSockets = new Map<number, SocketConnection>()
  readonly pendingNotifications: PendingNotifications = new Map()
  readonly runtime = new BundleRuntime()
  readonly storage: DeviceStorage
  readonly viewTree = new ViewTree((message) => this.errors.push(message))

  constructor(bundle: ReleaseBundle, options: DeviceOptions) {
    this.storage = options.storage ?? new DeviceStorage()
    this.runtime.evaluateBundle(bundle, {
      ...createLibraryGlobals(),
      __nativeComponentRegistry__hasComponent: () => true,
      nativeFabricUIManager: this.viewTree.createUiManager(),
      nativeLoggingHook: (message: string, level: number) => {
        if (level >= WARNING_LOG_LEVEL) {
          this.errors.push(message)
        }
      },
      nativeModuleProxy: {
        ...createCxxModules(options.viewFrame),
        ...this.nativeModules.createProxy(this.createModules(bundle.platform, options)),
      },
    })
  }

  readonly emitEvent: EmitEvent = (eventName, payload) =>
    this.runtime.callModule('RCTDeviceEventEmitter', 'emit', eventName, payload)

  /** Mounts the app. `waitForRender` resolves when React has had time to commit. */
  async mountApp(waitForRender: () => Promise<unknown>): Promise<void> {
    const parameters = { fabric: true, initialProps: {}, rootTag: ROOT_TAG }
    this.runtime.callModule('AppRegistry', 'runApplication', appName, parameters)
    while (this.viewTree.commitCount === 0 && this.errors.length === 0) {
      await waitForRender()
    }
    const provider = this.viewTree.listViews().find(({ name }) => name === 'RNCSafeAreaProvider')
    if (!provider) {
      throw new Error(`The app rendered no SafeAreaProvider.\n${this.errors.join('\n')}`)
    }
    const frame = { ...WINDOW_SIZE, x: 0, y: 0 }
    this.viewTree.sendEvent(provider, 'topInsetsChange', { frame, insets: SAFE_AREA_INSETS })
    await waitForRender()
  }

  unmountApp(): void {
    this.runtime.stopSurface(ROOT_TAG)
  }

  private createModules(platform: Platform, options: DeviceOptions): Record<string, NativeModule> {
    return {
      ...createCoreModules(platform, options.appState ?? 'active'),
      ...createLibraryModules(),
      Networking: createNetworkingModule(platform, options, this.emitEvent),
      NotifeeApiModule: createNotifeeModule(this.pendingNotifications),
      RNAsyncStorage: createAsyncStorageModule(this.storage),
      RNGoogleSignin: createGoogleModule(this.googleSdk, options.googleLogin),
      RNKeychainManager: createKeychainModule(this.storage),
      WebSocketModule: createWebSocketModule(this.openSockets, options, this.emitEvent),
    }
  }
}
