import type { PackChanged } from '../../generated/api'
import { socketEventReceived } from '../appActions'
import type { AppThunk, StartListening } from '../types'
import { fetchMemberships } from './packThunks'

/** Dispatches `createThunk(packId)` on each `pack:changed` event that lists `topic`. */
export function listenToPackTopic(
  startListening: StartListening,
  topic: PackChanged['topics'][number],
  createThunk: (packId: string) => AppThunk<unknown>,
): void {
  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload: { event, payload } }, { dispatch }) => {
      if (event === 'pack:changed' && payload.topics.includes(topic)) {
        dispatch(createThunk(payload.packId))
      }
    },
  })
}

export function addPackListeners(startListening: StartListening): void {
  listenToPackTopic(startListening, 'members', refreshMemberships)
}

function refreshMemberships(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { tasks }) =>
    tasks.runTask('memberships', () => dispatch(fetchMemberships()))
}
