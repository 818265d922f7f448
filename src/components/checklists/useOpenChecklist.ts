import { useNavigation } from '@react-navigation/native'

import type { Checklist } from '../../generated/api'

/** An event's checklist is part of its RSVP list. */
export function useOpenChecklist(): (checklist: Pick<Checklist, 'eventId' | 'id'>) => void {
  const navigation = useNavigation()
  return ({ eventId, id }) =>
    eventId === null
      ? navigation.navigate('PackChecklist', { checklistId: id })
      : navigation.navigate('EventReplies', { eventId })
}
