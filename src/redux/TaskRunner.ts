import { ApiError } from '../api/ApiError'
import { calculateRetryDelayMs } from '../api/backoff'
import type { Logger } from '../global/services/Logger'

type Task = () => Promise<void>

type OnStatusChange = (status: { key: string; hasFailed: boolean }) => void

type TaskQueue = {
  lastRun: Promise<void>
  hasWaitingRun: boolean
  failureCount: number
  hasFailed: boolean
  retryTimer?: ReturnType<typeof setTimeout>
}

/**
 * Runs background requests. Tasks with one key never overlap, calls made during a run collapse into
 * one more run, and a task that fails for a temporary reason is retried with backoff.
 */
export class TaskRunner {
  /** Once this is true, a running task must open no socket and start no timer. */
  isStopped = false
  private readonly queues = new Map<string, TaskQueue>()
  private readonly logger: Logger
  private readonly onStatusChange: OnStatusChange

  constructor(logger: Logger, onStatusChange: OnStatusChange) {
    this.logger = logger
    this.onStatusChange = onStatusChange
  }

  /** Resolves after a run that began after this call. A failure is logged, not thrown. */
  runTask(key: string, task: Task): Promise<void> {
    const queue = this.queues.get(key) ?? {
      lastRun: Promise.resolve(),
      hasWaitingRun: false,
      failureCount: 0,
      hasFailed: false,
    }
    this.queues.set(key, queue)
    if (!queue.hasWaitingRun) {
      queue.hasWaitingRun = true
      queue.lastRun = queue.lastRun.then(() => this.executeTask(key, task, queue))
    }
    return queue.lastRun
  }

  /** Resolves after every run that has begun or is waiting, without their retries. */
  async waitForTasks(): Promise<void> {
    await Promise.all([...this.queues.values()].map(({ lastRun }) => lastRun))
  }

  stopTasks(): void {
    this.isStopped = true
    this.queues.forEach(({ retryTimer }) => clearTimeout(retryTimer))
  }

  private updateStatus(key: string, queue: TaskQueue, hasFailed: boolean): void {
    if (queue.hasFailed !== hasFailed) {
      queue.hasFailed = hasFailed
      this.onStatusChange({ key, hasFailed })
    }
  }

  private async executeTask(key: string, task: Task, queue: TaskQueue): Promise<void> {
    queue.hasWaitingRun = false
    clearTimeout(queue.retryTimer)
    if (this.isStopped) {
      return
    }
    try {
      await task()
      queue.failureCount = 0
      this.updateStatus(key, queue, false)
    } catch (error) {
      this.updateStatus(key, queue, true)
      if (!(error instanceof ApiError)) {
        this.logger.logError(key, error)
        return
      }
      // Logging lost connections and retries would push everything else out of the log.
      if (error.status !== undefined && queue.failureCount === 0) {
        this.logger.logWarning(key, error)
      }
      if (isTemporary(error) && !this.isStopped) {
        queue.retryTimer = setTimeout(
          () => this.runTask(key, task),
          calculateRetryDelayMs(error, queue.failureCount),
        )
        queue.failureCount += 1
      }
    }
  }
}

function isTemporary({ status }: ApiError): boolean {
  return status === undefined || status === 429 || status >= 500
}
