import type { SummaryAction } from '../../domain/sync/changeSummary'
import { buildFailedChange, type FailedChange } from '../../domain/sync/failedChange'
import { getKnownTables, type Replica } from '../../domain/sync/replica'
import { membershipsReceived } from '../packs/packsSlice'
import { editFailed } from '../planning/planningSlice'
import type { StartListening } from '../types'

/** Lists under "Couldn't save" the requests that a demotion or removal drops from other queues. */
export function addLostAccessListeners(startListening: StartListening): void {
  startListening({
    actionCreator: membershipsReceived,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const { notices, planning, responses } = getOriginalState()
      const removedReplicas = Object.entries(planning.replicas).filter(
        ([packId]) => !(packId in getState().planning.replicas),
      )
      for (const [packId, replica] of removedReplicas) {
        const failedChanges = [
          ...responses.queuedRsvps
            .filter((rsvp) => rsvp.packId === packId && rsvp.householdId)
            .map(({ eventId }) => summarizeRequest(replica, eventId, 'rsvp')),
          ...notices.queuedMarks
            .filter((mark) => mark.packId === packId)
            .map(({ id }) => summarizeRequest(replica, id, 'toldMark')),
        ]
        dispatch(editFailed({ packId, failedChanges }))
      }
    },
  })
}

/** The failure is listed under the event with `recordId`, if there is one. */
function summarizeRequest(replica: Replica, recordId: string, action: SummaryAction): FailedChange {
  const change = { operation: 'update', recordId, recordType: 'event' } as const
  return {
    ...buildFailedChange(getKnownTables(replica), change, 'access_lost'),
    summary: { actions: [action], fields: [] },
  }
}
