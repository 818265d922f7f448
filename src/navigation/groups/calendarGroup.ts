import EventDetail from '../../screens/calendar/EventDetail'
import EventEditor from '../../screens/calendar/EventEditor'
import { useIsLeader } from '../roleConditions'

export const calendarGroup = {
  screens: { EventDetail, EventEditor: { if: useIsLeader, screen: EventEditor } },
}
