import { useNavigation } from '@react-navigation/native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import type { Campout } from '../../generated/api'
import { selectGearSources } from '../../redux/campouts/campoutSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import { useShowActions } from '../sheets/useShowActions'
import { useGearActions } from './useGearActions'

/** Returns a function that opens the planner's More menu. */
export function useCampoutMenu(eventId: string): (campout: Campout, title: string) => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const { addAction, copyAction, starterAction } = useGearActions(eventId)

  function deleteCampout(campout: Campout): void {
    navigation.goBack()
    dispatch(deleteWithUndo('campout', [campout], t('campouts.menu.deleted')))
  }

  return (campout, title) =>
    showActions(title, [
      addAction,
      starterAction,
      selectGearSources(store.getState(), eventId).length > 0 && copyAction,
      {
        icon: CalendarIcon,
        label: t('campouts.menu.openEvent'),
        onPress: () => navigation.navigate('EventDetail', { eventId }, { pop: true }),
      },
      {
        detail: t('campouts.menu.deleteDetail'),
        icon: Trash2,
        label: t('campouts.menu.delete'),
        onPress: () => deleteCampout(campout),
        tone: 'danger',
      },
    ])
}
