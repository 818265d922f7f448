import { dropDatabase } from './databases'
import { findFreePort } from './network'
import { type Backend, startBackend } from './startBackend'

/** Starts a backend on free ports, with its own database, which stopBackend drops. */
export async function startTemporaryBackend(
  redisUrl?: string,
): Promise<Backend & { databaseName: string }> {
  const ports = { api: await findFreePort(), issuer: await findFreePort() }
  const databaseName = `denlight_temporary_${process.pid}_${ports.api}`
  const backend = await startBackend({ databaseName, ports, redisUrl })
  return {
    ...backend,
    databaseName,
    async stopBackend() {
      await backend.stopBackend()
      await dropDatabase(databaseName)
    },
  }
}
