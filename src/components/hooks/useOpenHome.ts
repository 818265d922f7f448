import { useNavigation } from '@react-navigation/native'

import { useAppDispatch } from '../../redux/hooks'
import { welcomeCompleted } from '../../redux/settings/settingsSlice'

/** Returns a function that replaces the whole navigation history with Home. */
export function useOpenHome(): () => void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  return () => {
    dispatch(welcomeCompleted())
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] })
  }
}
