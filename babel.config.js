const PRESET = 'module:@react-native/babel-preset'

// Metro defers the evaluation of named imports only, and these modules have default exports.
function isLazyImport(specifier) {
  return /^(\.\.\/)+(content|screens)\//.test(specifier)
}

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      presets: [[PRESET, { lazyImportExportTransform: isLazyImport }]],
      plugins: ['react-native-paper/babel'],
    },
  },
}
