import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { Linking } from 'react-native'

import { useOpenFamilyCode } from '../components/members/useOpenFamilyCode'
import { parseJoinLink } from '../domain/packs/inviteCode'
import { useAppStore } from '../redux/hooks'
import { selectActiveMembership, selectMemberships } from '../redux/packs/packSelectors'
import { joinLinkReceived } from '../redux/packs/packsSlice'

/**
 * Opens Join with the codes filled in, when a join link starts or reaches the app. A member of a
 * single pack who receives only a family code is asked to link households instead.
 */
export default function JoinLinkRouter(): null {
  const navigation = useNavigation()
  const store = useAppStore()
  const openFamilyCode = useOpenFamilyCode()

  const openLink = useEffectEvent((url: string | null | undefined) => {
    const codes = parseJoinLink(url ?? '')
    if (!codes) {
      return
    }
    store.dispatch(joinLinkReceived(codes))
    const state = store.getState()
    const membership = selectActiveMembership(state)
    // A family code does not identify its pack.
    if (membership && selectMemberships(state).length === 1 && !codes.inviteCode) {
      openFamilyCode(membership, codes.familyCode)
    } else {
      navigation.navigate('PackJoin', undefined, { pop: true })
    }
  })

  useEffect(() => {
    Linking.getInitialURL().then((url) => openLink(url))
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url))
    return () => subscription.remove()
  }, [])

  return null
}
