import { transformAsync } from '@babel/core'
import { type Plugin, transformWithOxc } from 'vite'

const PACKAGES_WITH_JSX = /node_modules\/react-native-(qrcode-svg|reanimated)\//
const PACKAGES_WITH_WORKLETS =
  /node_modules\/react-native-(gesture-handler|reanimated|reorderable-list|worklets)\//

/** Applies the two transforms that React Native packages leave to Metro: JSX and worklets. */
export function createReactNativePlugin(): Plugin {
  return {
    name: 'react-native',
    transform: {
      filter: { id: /^[^\0].*\.[jt]sx?$/ },
      async handler(source, path) {
        const hasJsx = path.endsWith('.js') && PACKAGES_WITH_JSX.test(path)
        const hasWorklets =
          (PACKAGES_WITH_WORKLETS.test(path) || !path.includes('node_modules')) &&
          /worklet|reanimated|gesture/i.test(source)
        if (!hasJsx && !hasWorklets) {
          return null
        }
        const { code } = await transformWithOxc(source, path, {
          jsx: { runtime: 'automatic' },
          lang: hasJsx ? 'jsx' : undefined,
        })
        return { code: hasWorklets ? await compileWorklets(code, path) : code, map: null }
      },
    },
  }
}

async function compileWorklets(code: string, filename: string): Promise<string> {
  const plugins = [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
  const result = await transformAsync(code, {
    babelrc: false,
    configFile: false,
    filename,
    plugins,
  })
  return result?.code ?? code
}
