import { isLastLeader } from '../../domain/members/permissions'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { membersResource } from '../../redux/members/membersSlice'
import { selectMembership } from '../../redux/packs/packSelectors'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalLastLeader from './ModalLastLeader'

/**
 * Returns a function that resolves to true once the user is not the only leader of `packId`.
 * The only leader is first asked to make another member leader or to delete the pack.
 */
export function useLastLeaderGate(): (packId: string) => Promise<boolean | undefined> {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const showSheet = useShowSheet()
  return async (packId) => {
    if (selectActiveMembers(store.getState(), packId).length === 0) {
      await dispatch(membersResource.refresh(packId))
    }
    const state = store.getState()
    const membership = selectMembership(state, packId)
    if (!membership || !isLastLeader(membership, selectActiveMembers(state, packId))) {
      return true
    }
    return showSheet<boolean>(
      (close) => <ModalLastLeader onClose={close} pack={membership.pack} />,
      { isPackIndependent: true },
    )
  }
}
