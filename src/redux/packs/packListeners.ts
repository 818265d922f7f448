import type { PackChanged } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { socketEventReceived } from '../appActions'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk, StartListening } from '../types'
import { selectMembership } from './packSelectors'
import { membershipsReceived } from './packsSlice'
import { refreshMemberships } from './packThunks'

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

  startListening({
    actionCreator: membershipsReceived,
    effect: ({ payload: memberships }, { dispatch, getOriginalState }) => {
      const previousState = getOriginalState()
      for (const { pack, role } of memberships) {
        const previousRole = selectMembership(previousState, pack.id)?.role
        if (previousRole !== undefined && previousRole !== role) {
          dispatch(toastShown(i18n.t(`members.roleChanged.${role}`, { number: pack.number })))
        }
      }
    },
  })
}
