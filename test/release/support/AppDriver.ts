import { afterEach, expect, jest } from '@jest/globals'
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native'

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi'
import { i18n } from '../../../src/global/translations/i18n'
import type { AppStore } from '../../../src/redux/store'
import { Device, type DeviceOptions } from './Device'
import type { AppStateName } from './modules/coreModules'
import type { ReleaseBundle } from './ReleaseBundle'
import { getViewText, type View } from './ViewTree'

const SETTLE_DURATION_MS = 1000
const CLIENT_IDS = { googleIosClientId: 'ios-client-id', googleWebClientId: 'web-client-id' }

const drivers: AppDriver[] = []

afterEach(() => {
  jest.clearAllTimers()
  expect(drivers.splice(0).flatMap((driver) => driver.listErrors())).toEqual([])
})

/** Operates the app under Jest's fake timers. An error that the app reports fails the test. */
export class AppDriver extends Device {
  constructor(bundle: ReleaseBundle, options: Partial<DeviceOptions> = {}) {
    super(bundle, { connection: createFakeApi(), ...options })
    drivers.push(this)
  }

  get store(): AppStore {
    return this.viewTree.findProvidedValue<AppStore>('replaceReducer')
  }

  /** Lets pending requests, effects and animations finish. */
  settleApp(): Promise<void> {
    return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS)
  }

  /** Replaces the whole stack with one screen. */
  openScreen(name: string, params?: object): Promise<void> {
    this.viewTree
      .findProvidedValue<NavigationContainerRef<ParamListBase>>('resetRoot')
      .resetRoot({ routes: [{ name, params }] })
    return this.settleApp()
  }

  /** Presses the last control whose accessibility label or text is `label`. */
  pressControl(label: string): Promise<void> {
    const controls = this.viewTree
      .listViews()
      .filter(({ props }) => props.accessible && props.role && props.role !== 'heading')
    const control = controls.findLast((view) => getLabel(view) === label)
    if (!control) {
      throw new Error(`No control has the label "${label}": ${controls.map(getLabel).join(' | ')}`)
    }
    return this.pressView(control)
  }

  pressView(view: View): Promise<void> {
    this.viewTree.sendEvent(view, 'topClick')
    return this.settleApp()
  }

  /** The buttons of the tab bar, which follows any segmented control of the screen. */
  listTabs(): View[] {
    return this.viewTree
      .listViews()
      .findLast(({ props }) => props.role === 'tablist' || props.accessibilityRole === 'tabbar')!
      .children
  }

  setAppState(appState: AppStateName): Promise<void> {
    this.emitEvent('appStateDidChange', { app_state: appState })
    return this.settleApp()
  }

  /** Replaces values of the bundle's app.json. */
  configureApp(settings: object): void {
    Object.assign(this.runtime.requireModule<object>('app.json'), settings)
  }

  /** Signs in from the Welcome screen. */
  async signInWithGoogle(clientIds = CLIENT_IDS): Promise<void> {
    this.configureApp(clientIds)
    await this.pressControl(i18n.t('account.signIn'))
    await this.pressControl(i18n.t('account.continueWith.google'))
  }

  /** Counts the commits of one second without input, apart from the tick of a visible timer. */
  async countIdleCommits(): Promise<number> {
    const initialCount = this.viewTree.commitCount
    await jest.advanceTimersByTimeAsync(1000)
    const timers = this.viewTree.listViews().filter(({ props }) => props.role === 'timer')
    return Math.max(this.viewTree.commitCount - initialCount - timers.length, 0)
  }

  /** The device's errors, and those that the app caught and wrote to its own log. */
  listErrors(): string[] {
    const logJson = this.storage.getDatabase('denlight-log').values.get('entries') ?? '[]'
    const logEntries: string[] = JSON.parse(logJson)
    return [...this.errors, ...logEntries.filter((entry) => entry.includes(' ERROR '))]
  }
}

export async function launchApp(
  bundle: ReleaseBundle,
  options?: Partial<DeviceOptions>,
): Promise<AppDriver> {
  const app = new AppDriver(bundle, options)
  await app.mountApp(() => app.settleApp())
  return app
}

function getLabel(view: View): string {
  return String(view.props.accessibilityLabel ?? getViewText(view))
}
