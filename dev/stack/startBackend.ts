import { execFileSync, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import type { Readable } from 'node:stream'

import { createIssuer, createIssuerEnvironment } from '../logins/issuer'
import { checkRedis, createDatabaseIfMissing, getDatabaseUrl, REDIS_URL } from './databases'
import { isListening, LOOPBACK_HOST } from './network'
import { ProcessGroup } from './ProcessGroup'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server')
const WORKER_NAME = 'Celery worker'
// Longer than the 5 s of Node's HTTP agent, which otherwise reuses a socket as the API closes it.
const KEEP_ALIVE_TIMEOUT_SECONDS = 30

type Options = { databaseName: string; ports: { api: number; issuer: number }; redisUrl?: string }

export type Backend = {
  apiUrl: string
  issuerUrl: string
  /** The server's settings, for running more server commands against the same data. */
  environment: NodeJS.ProcessEnv
  processes: ProcessGroup
  /** The warnings and errors of Celery beat. */
  schedulerLog: Readable
  stopBackend: () => Promise<void>
  startWorker: () => void
  stopWorker: () => Promise<void>
}

/** Prepares the database, then runs the API, the worker, its scheduler and the test-login issuer. */
export async function startBackend({
  databaseName,
  ports,
  redisUrl = REDIS_URL,
}: Options): Promise<Backend> {
  const python = findServerPython()
  await checkPortsAreFree([ports.api, ports.issuer])
  await checkRedis(redisUrl)
  await createDatabaseIfMissing(databaseName)
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`
  const issuerUrl = `http://${LOOPBACK_HOST}:${ports.issuer}`
  const environment = {
    ...process.env,
    ...createIssuerEnvironment(issuerUrl),
    ALLOWED_HOSTS: `${LOOPBACK_HOST},localhost`,
    DATABASE_URL: getDatabaseUrl(databaseName),
    OPERATOR_EMAIL: 'support@denlight.example',
    PUBLIC_ORIGIN: apiUrl,
    REDIS_KEY_PREFIX: databaseName,
    REDIS_URL: redisUrl,
    SECRET_KEY: 'a-secret-key-that-only-local-development-uses-0123456789',
  }
  const options = { cwd: SERVER_DIRECTORY, env: environment }
  execFileSync(python, ['manage.py', 'migrate'], options)
  execFileSync(python, ['manage.py', 'load_library'], options)

  const issuer = createIssuer().listen(ports.issuer, LOOPBACK_HOST)
  await once(issuer, 'listening')
  const processes = new ProcessGroup()
  const apiCommand = `-m uvicorn denlight.config.asgi:application --host ${LOOPBACK_HOST} --port ${ports.api} --lifespan off --timeout-keep-alive ${KEEP_ALIVE_TIMEOUT_SECONDS} --ws-max-size 16384 --ws-per-message-deflate false --log-level warning`
  const workerCommand = '-m celery --app denlight.config --quiet worker --pool solo'
  const schedulerCommand = '-m celery --app denlight.config --quiet beat'
  processes.startProcess('API', python, apiCommand.split(' '), options)
  const scheduler = processes.startProcess('Celery beat', python, schedulerCommand.split(' '), {
    ...options,
    stdio: ['ignore', 'inherit', 'pipe'],
  })
  const schedulerLog = scheduler.stderr!
  schedulerLog.pipe(process.stderr)
  startWorker()

  function startWorker(): void {
    processes.startProcess(WORKER_NAME, python, workerCommand.split(' '), options)
  }

  function stopWorker(): Promise<void> {
    return processes.stopProcess(WORKER_NAME)
  }

  async function stopBackend(): Promise<void> {
    issuer.close()
    await processes.stopProcesses()
  }

  try {
    await processes.waitUntilListening(ports.api)
  } catch (error) {
    await stopBackend()
    throw error
  }
  return {
    apiUrl,
    issuerUrl,
    environment,
    processes,
    schedulerLog,
    startWorker,
    stopBackend,
    stopWorker,
  }
}

export function findServerPython(): string {
  const script = 'import django, sys; print(sys.executable)'
  const { status, stdout } = spawnSync('poetry', ['run', 'python', '-c', script], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  })
  if (status !== 0) {
    throw new Error('The server packages are missing. Run "poetry -C server install".')
  }
  return stdout.trim()
}

async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port)) {
      throw new Error(`Port ${port} is in use. Stop the process that listens on it.`)
    }
  }
}
