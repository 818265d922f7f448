import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'

import { useAppDispatch, useAppSelector, useAppStore } from '../redux/hooks'
import { selectActivePackId, selectMembership } from '../redux/packs/packSelectors'
import { packActivated } from '../redux/packs/packsSlice'
import { selectActiveMoveDestination } from '../redux/planning/switcherSelectors'
import { useKeepLocalRecordsActive } from './useKeepLocalRecordsActive'

type Props = { children: React.ReactNode; routeKey: string }

/**
 * Binds a screen to the pack in which it was opened, so that its form cannot save to another. That
 * pack is active whenever the screen has focus, and the screen closes when the membership ends.
 * A screen of this phone's own records follows them when they move into a pack.
 */
export default function ScreenPackScope(props: Props): React.ReactNode {
  const { children, routeKey } = props
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const store = useAppStore()
  const [packId, setPackId] = useState(() => selectActivePackId(store.getState()))
  const destinationPackId = useAppSelector(selectActiveMoveDestination)
  if (packId === null && destinationPackId !== undefined) {
    setPackId(destinationPackId)
  }
  const hasEnded = useAppSelector((state) => packId !== null && !selectMembership(state, packId))

  useKeepLocalRecordsActive(packId === null)

  useFocusEffect(
    useCallback(() => {
      const state = store.getState()
      if (selectMembership(state, packId) && selectActivePackId(state) !== packId) {
        dispatch(packActivated(packId))
      }
    }, [dispatch, packId, store]),
  )

  useEffect(() => {
    if (hasEnded) {
      navigation.dispatch((state) => {
        const routes = state.routes.filter(({ key }) => key !== routeKey)
        return CommonActions.reset({ ...state, index: routes.length - 1, routes })
      })
    }
  }, [hasEnded, navigation, routeKey])

  // Unmounting the screen first removes its prompt about unsaved input.
  return hasEnded ? null : children
}
