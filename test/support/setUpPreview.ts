import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import path from 'node:path'

import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/network'
import { ProcessGroup } from '../../dev/stack/ProcessGroup'
import { PROJECT_DIRECTORY } from '../../dev/stack/startBackend'

/** Playwright's global setup that builds the browser preview and serves it at PREVIEW_URL. */
export default async function setUpPreview() {
  const port = await findFreePort()
  const outputDirectory = path.join(PROJECT_DIRECTORY, `out/preview-${port}`)
  const vitePath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite')
  const configPath = path.join(PROJECT_DIRECTORY, 'dev/web/vite.config.mts')
  const commonArgs = ['--config', configPath, '--outDir', outputDirectory]
  execFileSync(vitePath, ['build', ...commonArgs, '--logLevel', 'error'])

  const processes = new ProcessGroup()
  processes.startProcess('Preview', vitePath, [
    'preview',
    ...commonArgs,
    '--logLevel',
    'error',
    '--port',
    String(port),
  ])
  // Vite allows one preview per project, so this fails while another browser suite is running.
  await processes.waitUntilListening(port)
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${port}`
  return async () => {
    await processes.stopProcesses()
    rmSync(outputDirectory, { recursive: true })
  }
}
