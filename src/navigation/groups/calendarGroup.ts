import EventDetail from '../../screens/calendar/EventDetail'
import EventEditor from '../../screens/calendar/EventEditor'
import { useCanPlan } from '../roleConditions'

export const calendarGroup = {
  screens: { EventDetail, EventEditor: { if: useCanPlan, screen: EventEditor } },
}
