import { ensureDemoPack } from '../demo/ensureDemoPack'
import { DEV_PORTS } from '../ports'
import { createServerApi } from '../seeding/createServerApi'
import { DATABASE_URL } from './databases'
import { startBackend } from './startBackend'

async function runDevelopment(): Promise<void> {
  const stopSignal = new Promise<void>((resolve) => {
    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
      process.on(signal, () => resolve())
    }
  })
  const databaseName = new URL(DATABASE_URL).pathname.slice(1)
  const { apiUrl, issuerUrl, processes, stopBackend } = await startBackend({
    databaseName,
    ports: DEV_PORTS,
  })
  const { invite } = await ensureDemoPack(createServerApi(apiUrl, issuerUrl)).catch(
    async (error: Error) => {
      await stopBackend()
      throw new Error(`Creating the demo pack failed: ${error.message}`)
    },
  )
  if (invite) {
    console.log(`Demo pack invite code: ${invite.code}`)
  }
  processes.startProcess('Metro', 'npm', ['start', '--silent', '--', '--no-interactive'])
  processes.startProcess(
    'Browser preview',
    'vite',
    ['--config', 'dev/web/vite.config.mts', '--port', String(DEV_PORTS.preview)],
    {
      env: { ...process.env, API_URL: apiUrl, ISSUER_URL: issuerUrl },
    },
  )
  console.log(
    `API: ${apiUrl}\nPreview: http://127.0.0.1:${DEV_PORTS.preview}\nCtrl-C stops everything.`,
  )

  const exitedName = await Promise.race([processes.firstExit, stopSignal])
  await stopBackend()
  if (exitedName) {
    throw new Error(`${exitedName} exited.`)
  }
}

runDevelopment().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
