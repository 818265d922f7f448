import { execFileSync } from 'node:child_process'

import { DEV_PORTS } from '../ports'

// `react-native run-android` forwards only Metro's port.
for (const port of [DEV_PORTS.api, DEV_PORTS.issuer]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], { stdio: 'inherit' })
}
