/**
 * Registers a screen whose module is evaluated when it is first shown. React Navigation reads a
 * `screen` getter only then, and metro.config.js makes each import lazy.
 */
export function deferScreen<Screen, const Config extends object = {}>(
  getScreen: () => Screen,
  config = {} as Config,
): Config & { readonly screen: Screen } {
  return {
    ...config,
    get screen() {
      return getScreen()
    },
  }
}
