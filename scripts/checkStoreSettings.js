// Usage: node checkStoreSettings.js android|ios APP_JSON_PATH
// Gradle's bundleRelease and Xcode's Archive run it, so that no placeholder reaches a store.
const { readFileSync } = require('node:fs')

const REQUIRED_KEYS = {
  android: ['serverOrigin', 'googleWebClientId', 'appleServicesId'],
  ios: ['serverOrigin', 'googleWebClientId', 'googleIosClientId', 'appleTeamId'],
}

const [platform, appConfigPath] = process.argv.slice(2)
const appConfig = JSON.parse(readFileSync(appConfigPath, 'utf8'))
const unsetKeys = REQUIRED_KEYS[platform].filter(
  (key) => !appConfig[key] || appConfig[key].endsWith('.example'),
)
if (unsetKeys.length > 0) {
  console.error(`error: A store build requires ${unsetKeys.join(', ')} in app.json.`)
  process.exitCode = 1
}
