const { maxWorkers, projects, testTimeout } = require('../../jest.config')

// The specs and the fake API are compiled like any other test. The bundles run outside Jest's
// module system, so none of its mocks applies to them.
module.exports = {
  ...projects[0],
  displayName: 'release',
  fakeTimers: {
    doNotFake: ['queueMicrotask'],
    enableGlobally: true,
    now: Date.parse('2027-01-12T16:00:00Z'),
  },
  maxWorkers,
  rootDir: '../..',
  testMatch: ['**/test/release/*.spec.ts'],
  testTimeout,
}
