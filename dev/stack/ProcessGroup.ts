import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

import { isListening } from './network'

const POLL_INTERVAL_MS = 100
const KILL_TIMEOUT_MS = 5000

/** Long-running child processes that stop together. */
export class ProcessGroup {
  private readonly children = new Map<ChildProcess, string>()
  private readonly exit = Promise.withResolvers<string>()

  /** Resolves to the name of the first process that exits. */
  readonly firstExit = this.exit.promise

  startProcess(
    name: string,
    command: string,
    args: string[],
    options: SpawnOptions = {},
  ): ChildProcess {
    // A detached child leads its own process group, so one signal also reaches its descendants.
    const child = spawn(command, args, {
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      ...options,
    })
    this.children.set(child, name)
    child.on('exit', () => {
      this.children.delete(child)
      this.exit.resolve(name)
    })
    process.on('exit', () => this.signalChild(child, 'SIGKILL'))
    return child
  }

  /** Rejects if a process exits before `port` accepts connections. */
  async waitUntilListening(port: number): Promise<void> {
    while (!(await isListening(port))) {
      const exitedName = await Promise.race([this.firstExit, sleep(POLL_INTERVAL_MS)])
      if (exitedName) {
        throw new Error(`${exitedName} exited during start-up. Its error is printed above.`)
      }
    }
  }

  async stopProcess(name: string): Promise<void> {
    for (const [child, childName] of this.children) {
      if (childName === name) {
        await this.stopChild(child)
      }
    }
  }

  async stopProcesses(): Promise<void> {
    await Promise.all([...this.children.keys()].map((child) => this.stopChild(child)))
  }

  private async stopChild(child: ChildProcess): Promise<void> {
    const killTimer = setTimeout(() => this.signalChild(child, 'SIGKILL'), KILL_TIMEOUT_MS)
    this.signalChild(child, 'SIGTERM')
    await once(child, 'exit')
    clearTimeout(killTimer)
  }

  private signalChild(child: ChildProcess, signal: NodeJS.Signals): void {
    if (this.children.has(child) && child.pid) {
      process.kill(-child.pid, signal)
    }
  }
}
