// Metro defers the evaluation of named imports only, and these modules have default exports.
const LAZY_IMPORT_PATTERN = /^(\.\.\/)+(content|screens)\//

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: (specifier) => LAZY_IMPORT_PATTERN.test(specifier) },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
