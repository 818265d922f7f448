import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useAppDispatch, useAppSelector } from '../redux/hooks'
import { endedPackAnnounced } from '../redux/packs/packsSlice'
import { resetWelcomeIfEmpty } from '../redux/settings/welcomeThunks'

/** Opens MembershipEnded once for each pack that removed the user or was deleted. */
export function useMembershipEndedNotice(): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const pack = useAppSelector((state) => state.packs.endedPacks[0])

  useEffect(() => {
    if (pack) {
      // On launch, the navigator accepts actions only after its own effects, which run after this.
      const timer = setTimeout(() => {
        dispatch(resetWelcomeIfEmpty())
        navigation.dispatch(StackActions.push('MembershipEnded', { pack }))
        dispatch(endedPackAnnounced(pack.id))
      })
      return () => clearTimeout(timer)
    }
  }, [dispatch, navigation, pack])
}
