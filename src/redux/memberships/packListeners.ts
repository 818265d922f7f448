import type { Membership, PackChanged } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { socketEventReceived } from '../appActions'
import { selectMembership } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk, StartListening } from '../types'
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
      for (const membership of memberships) {
        const previous = selectMembership(previousState, membership.pack.id)
        const message = previous && describeMembershipChange(previous, membership)
        if (message) {
          dispatch(toastShown(message))
        }
      }
    },
  })
}

function describeMembershipChange(previous: Membership, current: Membership): string | null {
  const { familyCode, pack, phoneNumber, role } = current
  if (role !== previous.role) {
    return i18n.t(`members.roleChanged.${role}`, { number: pack.number })
  }
  // A member who is linked to an unregistered household inherits its phone number.
  const isInherited = familyCode !== previous.familyCode && !previous.phoneNumber && phoneNumber
  return isInherited ? i18n.t('members.phone.inherited', { phoneNumber }) : null
}
