import EventDetail from '../../screens/calendar/EventDetail'
import EventEditor from '../../screens/calendar/EventEditor'
import NoMeetingDates from '../../screens/packYear/NoMeetingDates'
import StarterYear from '../../screens/packYear/StarterYear'
import YearSetup from '../../screens/packYear/YearSetup'
import YearPreview from '../../screens/printing/YearPreview'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const calendarGroup = {
  screens: {
    EventDetail: deferScreen(() => EventDetail),
    EventEditor: deferScreen(() => EventEditor, { if: useCanPlan }),
    NoMeetingDates: deferScreen(() => NoMeetingDates, { if: useCanPlan }),
    StarterYear: deferScreen(() => StarterYear, { if: useCanPlan }),
    YearPreview: deferScreen(() => YearPreview),
    YearSetup: deferScreen(() => YearSetup, { if: useCanPlan }),
  },
}
