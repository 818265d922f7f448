import { useAppStore } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { useAccountGate } from '../account/useAccountGate'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalSubscription from './ModalSubscription'

/** Returns a function that opens the subscription link of the active pack. */
export function useShowSubscription(): () => Promise<void> {
  const store = useAppStore()
  const showSheet = useShowSheet()
  const { requireAdult } = useAccountGate()
  return async () => {
    const membership = (await requireAdult()) && selectActiveMembership(store.getState())
    if (membership) {
      showSheet((close) => <ModalSubscription membership={membership} onClose={close} />)
    }
  }
}
