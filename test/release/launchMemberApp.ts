import type { PackFixture, Role } from '../screens/createPackFixture'
import { type AppDriver, launchApp } from './support/AppDriver'
import type { DeviceOptions } from './support/Device'
import type { ReleaseBundle } from './support/ReleaseBundle'

/** Launches a new installation, and signs in as the pack's `role`. */
export async function launchMemberApp(
  bundle: ReleaseBundle,
  pack: PackFixture,
  role: Role,
  options?: Partial<DeviceOptions>,
): Promise<AppDriver> {
  const app = await launchApp(bundle, {
    connection: pack.api.connection,
    googleLogin: pack[role].login,
    ...options,
  })
  await app.signInWithGoogle()
  return app
}

/** Signs in as `role` and ends the app. Returns the options that launch that installation again. */
export async function prepareInstallation(bundle: ReleaseBundle, pack: PackFixture, role: Role) {
  const app = await launchMemberApp(bundle, pack, role)
  await app.setAppState('background')
  jest.clearAllTimers()
  return { connection: pack.api.connection, storage: app.storage }
}
