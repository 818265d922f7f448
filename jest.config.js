const ESM_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'fast-check',
  'immer',
  'lucide-react-native',
  'pure-rand',
  'react-native[^/]*',
  'react-redux',
  'uuid',
]

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/jestSetup.js'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
}
