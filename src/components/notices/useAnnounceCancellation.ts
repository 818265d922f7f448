import { useNavigation } from '@react-navigation/native'

import { isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { convertToLocal } from '../../domain/time/localTime'
import { selectCalendarEntries, selectEvent } from '../../redux/calendar/calendarSelectors'
import { useAppStore } from '../../redux/hooks'
import { selectHasChange } from '../../redux/notices/noticeSelectors'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useFormatChanges } from './useFormatChanges'
import { useShareNotice } from './useShareNotice'

/**
 * Returns the step that follows a cancellation: "Who knows?", or the share sheet if nobody is
 * notified, as without a pack or for an event that has ended.
 */
export function useAnnounceCancellation(): (canceledIds: readonly string[]) => void {
  const navigation = useNavigation()
  const store = useAppStore()
  const formatChanges = useFormatChanges()
  const shareNotice = useShareNotice()
  return (canceledIds) => {
    const state = store.getState()
    const now = convertToLocal(Date.now(), selectTimeZone(state))
    const eventIds = selectCalendarEntries(state)
      .filter(({ id }) => canceledIds.includes(id) && selectHasChange(state, id))
      .filter((entry) => isUpcomingEvent({ ...entry, isCanceled: false }, now))
      .map(({ id }) => id)
    if (eventIds.length > 0) {
      navigation.navigate('WhoKnows', { eventIds })
    } else {
      shareNotice(formatChanges(canceledIds.flatMap((id) => selectEvent(state, id) ?? [])))
    }
  }
}
