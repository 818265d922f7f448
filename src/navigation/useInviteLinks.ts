import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { Linking } from 'react-native'

import { parseInviteLink } from '../domain/packs/inviteCode'
import { useAppDispatch } from '../redux/hooks'
import { pendingInviteCodeChanged } from '../redux/packs/packsSlice'

/** Opens Join with the code filled in, when an invite link starts or reaches the app. */
export function useInviteLinks(): void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()

  useEffect(() => {
    function openLink(url: string | null | undefined): void {
      const code = parseInviteLink(url ?? '')
      if (code) {
        dispatch(pendingInviteCodeChanged(code))
        navigation.navigate('PackJoin')
      }
    }
    Linking.getInitialURL().then(openLink)
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url))
    return () => subscription.remove()
  }, [dispatch, navigation])
}
