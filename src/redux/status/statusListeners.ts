import { checkHealth } from '../../api/health'
import type { StartListening } from '../types'

// Without it, an endpoint that fails while /health succeeds would be retried in a tight loop.
const PROBE_DELAY_MS = 1000

/** Probes an unreachable server until it responds, since "Offline" disables the other requests. */
export function addStatusListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, { status }, { status: previousStatus }) =>
      status.hasNetwork &&
      !status.isServerReachable &&
      (previousStatus.isServerReachable || !previousStatus.hasNetwork),
    effect: async (_action, { delay, extra: { http, tasks }, getOriginalState }) => {
      if (getOriginalState().status.hasNetwork) {
        await delay(PROBE_DELAY_MS)
      }
      await tasks.runTask('health', () => checkHealth(http))
    },
  })
}
