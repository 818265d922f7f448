import { useAppStore } from '../../redux/hooks'
import { selectHasSession, selectIsConfirmedAdult } from '../../redux/session/sessionSlice'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalAgeGate from './ModalAgeGate'
import ModalSignIn from './ModalSignIn'

/** Each function shows the sheets that are still needed, and resolves to true if all passed. */
type AccountGate = {
  requireSignIn: () => Promise<boolean | undefined>
  /** Sign-in, then the age gate. It precedes every action that reaches other adults. */
  requireAdult: () => Promise<boolean | undefined>
}

export function useAccountGate(): AccountGate {
  const store = useAppStore()
  const showSheet = useShowSheet()

  async function requireSignIn(): Promise<boolean | undefined> {
    return (
      selectHasSession(store.getState()) ||
      showSheet<boolean>((close) => <ModalSignIn onClose={close} />, { isPackIndependent: true })
    )
  }

  async function requireAdult(): Promise<boolean | undefined> {
    if (!(await requireSignIn())) {
      return false
    }
    return (
      selectIsConfirmedAdult(store.getState()) ||
      showSheet<boolean>((close) => <ModalAgeGate onClose={close} />, { isPackIndependent: true })
    )
  }

  return { requireAdult, requireSignIn }
}
