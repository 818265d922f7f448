export type NativeModule = Record<string, unknown>
export type EmitEvent = (eventName: string, payload: unknown) => void

/** Serves native modules to the bundle, and records the calls on them. */
export class NativeModules {
  private readonly calls: { args: unknown[]; name: string }[] = []

  /** Returns the arguments of each call of `name`, which has the form Module.method. */
  listCalls(name: string): unknown[][] {
    return this.calls.filter((call) => call.name === name).map(({ args }) => args)
  }

  /** The value of `nativeModuleProxy`. A module that `modules` omits is absent, as if unlinked. */
  createProxy(modules: Record<string, NativeModule>): Record<string, NativeModule> {
    return Object.fromEntries(
      Object.entries(modules).map(([name, members]) => [name, this.recordCalls(name, members)]),
    )
  }

  /** A method that `members` omits resolves to null. */
  private recordCalls(moduleName: string, members: NativeModule): NativeModule {
    return new Proxy<NativeModule>(
      { __esModule: false, getConstants: () => ({}), ...members },
      {
        get: (target, key: string) => {
          const member = key in target ? target[key] : async () => null
          if (typeof member !== 'function') {
            return member
          }
          return (...args: unknown[]) => {
            this.calls.push({ args, name: `${moduleName}.${key}` })
            return member(...args)
          }
        },
      },
    )
  }
}

export function withConstants(constants: object, methods?: NativeModule): NativeModule {
  return { ...constants, ...methods, getConstants: () => constants }
}

/** An object on which `fallback` serves as any method that `members` omits. */
export function withFallbackMethod(
  fallback: () => unknown,
  members: NativeModule = {},
): NativeModule {
  return new Proxy(members, {
    get: (target, key: string) => (key in target ? target[key] : fallback),
  })
}
