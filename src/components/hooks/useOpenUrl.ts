import { Linking } from 'react-native'

import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'

/** Returns a function that opens `url` in another app, or shows `failureMessage` in a toast. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const dispatch = useAppDispatch()
  return (url, failureMessage) => {
    Linking.openURL(url).catch(() => dispatch(toastShown(failureMessage)))
  }
}
