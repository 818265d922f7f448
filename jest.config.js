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

/** `platform` sets Platform.OS and selects the .ios and .android files. */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['src', 'test'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/jestSetup.js'],
    setupFilesAfterEnv: ['./test/support/failOnLoggedErrors.ts'],
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  }
}

module.exports = {
  // Jest's default leaves one core idle, which is half of a CI machine.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/test/screens/*.test.ts?(x)']),
  ],
  // With an empty cache, a suite's first render waits for Babel to compile React Native.
  testTimeout: 300_000,
}
