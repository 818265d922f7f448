const PRESET = 'module:@react-native/babel-preset'

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
  overrides: [
    {
      // Metro's import transform evaluates every re-export of a library's index. Babel's does not.
      test: (filePath) => filePath?.includes('node_modules'),
      presets: [[PRESET, { disableImportExportTransform: false }]],
    },
  ],
}
