import { constants, createContext, runInContext } from 'node:vm'

import type { ReleaseBundle } from './ReleaseBundle'

type ModuleFactory = (...args: unknown[]) => void
type DefineModule = (factory: ModuleFactory, moduleId: number, dependencyIds: number[]) => void
type CallableModule = Record<string, (...args: unknown[]) => void>
type SchedulerCallback = (didTimeout: boolean) => SchedulerCallback | null | undefined
type SchedulerTask = { timer?: ReturnType<typeof setTimeout> }

const FRAME_DURATION_MS = 16
const ABSENT_FROM_HERMES = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'RegExp.escape',
  'globalThis.WebAssembly',
]

/** A JavaScript context with the globals of Hermes and React Native, and none of Node's. */
export class BundleRuntime {
  /** The modules that have been evaluated, in order. */
  readonly evaluatedPaths: string[] = []
  private readonly context = createContext(constants.DONT_CONTEXTIFY)
  private readonly callableModules = new Map<string, () => CallableModule>()
  private readonly moduleIds = new Map<string, number>()

  /** Runs index.js. The context uses the caller's Date and timers, which may be fake. */
  evaluateBundle(bundle: ReleaseBundle, nativeGlobals: object): void {
    ABSENT_FROM_HERMES.forEach((name) => runInContext(`delete ${name}`, this.context))
    Object.assign(this.context, createEngineGlobals(), nativeGlobals, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, getModule: () => CallableModule) =>
        this.callableModules.set(name, getModule),
    })
    this.trackModules(bundle.modulePaths)
    bundle.script.runInContext(this.context)
  }

  /** Returns the exports of the bundle's own copy of the module at `modulePath`. */
  requireModule<Exports>(modulePath: string): Exports {
    return this.context.__r(this.moduleIds.get(modulePath))
  }

  /** Calls from native code into JavaScript. */
  callModule(moduleName: string, methodName: string, ...args: unknown[]): void {
    this.callableModules.get(moduleName)!()[methodName]!(...args)
  }

  stopSurface(rootTag: number): void {
    this.context.RN$stopSurface(rootTag)
  }

  /** Wraps the `__d` function that Metro's prelude assigns, and with which it defines modules. */
  private trackModules(modulePaths: string[]): void {
    let defineModule: DefineModule
    const defineTrackedModule: DefineModule = (factory, moduleId, dependencyIds) => {
      const modulePath = modulePaths[this.moduleIds.size]!
      const trackedFactory: ModuleFactory = (...args) => {
        this.evaluatedPaths.push(modulePath)
        factory(...args)
      }
      this.moduleIds.set(modulePath, moduleId)
      defineModule(trackedFactory, moduleId, dependencyIds)
    }
    Object.defineProperty(this.context, '__d', {
      get: () => defineTrackedModule,
      set: (value) => (defineModule = value),
    })
  }
}

function createEngineGlobals() {
  const { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat } = Intl
  return {
    atob,
    btoa,
    cancelAnimationFrame: clearTimeout,
    clearInterval,
    clearTimeout,
    Date,
    HermesInternal: { hasPromise: () => true },
    Intl: { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat },
    nativeRuntimeScheduler: createRuntimeScheduler(),
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      setTimeout(() => callback(Date.now()), FRAME_DURATION_MS),
    setInterval,
    setTimeout,
    TextDecoder,
    TextEncoder,
  }
}

/** React's scheduler. Each task takes 1 ms, so that fake time advances during a render loop. */
function createRuntimeScheduler() {
  function scheduleTask(task: SchedulerTask, callback: SchedulerCallback): SchedulerTask {
    task.timer = setTimeout(() => {
      const continuation = callback(false)
      if (continuation) {
        scheduleTask(task, continuation)
      }
    }, 1)
    return task
  }
  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: 3,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_cancelCallback: (task: SchedulerTask) => clearTimeout(task.timer),
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_now: () => Date.now(),
    unstable_requestPaint() {},
    unstable_scheduleCallback: (_priority: number, callback: SchedulerCallback) =>
      scheduleTask({}, callback),
    unstable_shouldYield: () => false,
  }
}
