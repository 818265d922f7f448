import EventDetail from '../../screens/calendar/EventDetail'
import EventEditor from '../../screens/calendar/EventEditor'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const calendarGroup = {
  screens: {
    EventDetail: deferScreen(() => EventDetail),
    EventEditor: deferScreen(() => EventEditor, { if: useCanPlan }),
  },
}
