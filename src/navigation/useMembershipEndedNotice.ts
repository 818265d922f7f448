import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useOpenHomeOrWelcome } from '../components/hooks/useOpenHomeOrWelcome'
import { useAppDispatch, useAppSelector, useAppStore } from '../redux/hooks'
import { endedPackAnnounced } from '../redux/packs/packsSlice'
import { selectHasPackOrRecords } from '../redux/planning/planningSelectors'

/** Opens MembershipEnded once for each pack that removed the user or was deleted. */
export function useMembershipEndedNotice(): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const pack = useAppSelector((state) => state.packs.endedPacks[0])
  const store = useAppStore()
  const openHomeOrWelcome = useOpenHomeOrWelcome()

  useEffect(() => {
    if (pack) {
      // On launch, the navigator accepts actions only after its own effects, which run after this.
      const timer = setTimeout(() => {
        // With another pack or local records, the screens of those stay open.
        if (!selectHasPackOrRecords(store.getState())) {
          openHomeOrWelcome()
        }
        navigation.dispatch(StackActions.push('MembershipEnded', { pack }))
        dispatch(endedPackAnnounced(pack.id))
      })
      return () => clearTimeout(timer)
    }
  }, [dispatch, navigation, openHomeOrWelcome, pack, store])
}
