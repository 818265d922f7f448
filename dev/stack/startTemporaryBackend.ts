import { createDatabaseIfMissing, dropDatabase, runQuery } from './databases'
import { findFreePort } from './network'
import { type Backend, startBackend } from './startBackend'

type Options = {
  /** Runs before the migrations, such as the dump of an older version. */
  initialSql?: string
  redisUrl?: string
}

/** Starts a backend on free ports, with its own database, which stopBackend drops. */
export async function startTemporaryBackend({ initialSql, redisUrl }: Options = {}): Promise<
  Backend & { databaseName: string }
> {
  const ports = { api: await findFreePort(), issuer: await findFreePort() }
  const databaseName = `denlight_temporary_${process.pid}_${ports.api}`
  if (initialSql) {
    await createDatabaseIfMissing(databaseName)
    await runQuery(initialSql, [], databaseName)
  }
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
