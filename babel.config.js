const path = require('node:path')

const PRESET = 'module:@react-native/babel-preset'

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // As under Metro's inlineRequires, a module is evaluated on first use, so a test loads only
    // the screens that it renders.
    test: {
      include: path.join(__dirname, 'src'),
      exclude: /\.test\./,
      presets: [[PRESET, { lazyImportExportTransform: () => true }]],
    },
  },
  overrides: [
    {
      // Metro's import transform evaluates every re-export of a library's index. Babel's does not.
      test: (filePath) => filePath?.includes('node_modules'),
      presets: [[PRESET, { disableImportExportTransform: false }]],
    },
  ],
}
