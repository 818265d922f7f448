import { userInfo } from 'node:os'

import { Client, escapeIdentifier, type QueryResult } from 'pg'

import { isListening } from './network'

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/denlight_dev'
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379'

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL)
  return Object.assign(url, {
    pathname: databaseName,
    username: url.username || userInfo().username,
  }).href
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const { rowCount } = await runQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName])
  if (rowCount === 0) {
    await runQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    )
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(`DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`)
}

export async function runQuery(
  sql: string,
  values: unknown[] = [],
  databaseName = 'postgres',
): Promise<QueryResult> {
  const client = new Client(getDatabaseUrl(databaseName))
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is unreachable (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/denlight_dev.`,
    )
  })
  try {
    return await client.query(sql, values)
  } finally {
    await client.end()
  }
}

export async function checkRedis(redisUrl: string): Promise<void> {
  const { hostname, port } = new URL(redisUrl)
  if (!(await isListening(Number(port || 6379), hostname))) {
    throw new Error('Redis is unreachable. Start it, or set REDIS_URL to redis://HOST:PORT.')
  }
}
