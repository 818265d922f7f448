import CalendarIcon from 'lucide-react-native/icons/calendar'
import Repeat from 'lucide-react-native/icons/repeat'
import { useTranslation } from 'react-i18next'

import { listFollowingEvents } from '../../domain/calendar/eventEdits'
import type { Event } from '../../generated/api'
import { useAppStore } from '../../redux/hooks'
import { selectTables } from '../../redux/planning/planningSelectors'
import { useShowActions } from '../sheets/useShowActions'

type ChooseSeriesScope = (
  event: Event,
  title: string,
  onChoose: (followingEvents: Event[]) => void,
) => void

/** Returns a function that asks whether an action includes the series' later events, if any. */
export function useChooseSeriesScope(): ChooseSeriesScope {
  const { t } = useTranslation()
  const store = useAppStore()
  const showActions = useShowActions()
  return (event, title, onChoose) => {
    const followingEvents = listFollowingEvents(selectTables(store.getState()), event)
    if (followingEvents.length === 0) {
      onChoose([])
      return
    }
    showActions(title, [
      { icon: CalendarIcon, label: t('calendar.series.thisEvent'), onPress: () => onChoose([]) },
      {
        detail: t('calendar.eventCount', { count: followingEvents.length + 1 }),
        icon: Repeat,
        label: t('calendar.series.thisAndFollowing'),
        onPress: () => onChoose(followingEvents),
      },
    ])
  }
}
