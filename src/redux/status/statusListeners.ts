import { checkHealth } from '../../api/health'
import type { StartListening } from '../types'

/** Probes an unreachable server until it answers, since "Offline" disables the other requests. */
export function addStatusListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, { status }, { status: previousStatus }) =>
      status.hasNetwork &&
      !status.isServerReachable &&
      (previousStatus.isServerReachable || !previousStatus.hasNetwork),
    effect: (_action, { extra: { http, tasks } }) =>
      tasks.runTask('health', () => checkHealth(http)),
  })
}
