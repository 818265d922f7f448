import { useReorderableDrag } from 'react-native-reorderable-list'

import { useServices } from '../../global/services/ServicesContext'

/** Returns a function that starts dragging the enclosing row of a reorderable list. */
export function useStartDrag(): () => void {
  const { haptics } = useServices()
  const dragRow = useReorderableDrag()
  return () => {
    haptics.playHaptic('dragStart')
    dragRow()
  }
}
