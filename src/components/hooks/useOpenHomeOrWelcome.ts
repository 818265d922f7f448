import { useAppDispatch } from '../../redux/hooks'
import { resetWelcomeIfEmpty } from '../../redux/settings/welcomeThunks'
import { useOpenHome } from './useOpenHome'

/** Returns a function that replaces the history with Home, or with Welcome if Home would be empty. */
export function useOpenHomeOrWelcome(): () => void {
  const dispatch = useAppDispatch()
  const openHome = useOpenHome()
  return () => {
    if (!dispatch(resetWelcomeIfEmpty())) {
      openHome()
    }
  }
}
