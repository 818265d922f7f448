const { readFileSync } = require('node:fs')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits the Babel configuration.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  resolver: { blockList: [/[\\/]server[\\/]\.venv[\\/]/] },
  transformer: {
    // With both options, a module is evaluated on first use. inlineRequires alone defers only
    // named imports, and screens, components, icons and content are default imports.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
})
