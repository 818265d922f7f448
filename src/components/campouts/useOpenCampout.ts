import { useNavigation } from '@react-navigation/native'

import { startCampout } from '../../redux/campouts/campoutThunks'
import { useAppDispatch } from '../../redux/hooks'

/** Returns a function that opens an event's planner, and creates its campout if it has none. */
export function useOpenCampout(): (eventId: string) => void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  return (eventId) => {
    dispatch(startCampout(eventId))
    navigation.navigate('CampoutPlanner', { eventId }, { pop: true })
  }
}
