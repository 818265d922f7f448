import LiveMeeting from '../../screens/live/LiveMeeting'
import MeetingSummary from '../../screens/live/MeetingSummary'
import PracticeSummary from '../../screens/live/PracticeSummary'
import MeetingCreate from '../../screens/meetings/MeetingCreate'
import MeetingEditor from '../../screens/meetings/MeetingEditor'
import YearPlanner from '../../screens/yearPlan/YearPlanner'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const meetingGroup = {
  if: useCanPlan,
  screens: {
    LiveMeeting: deferScreen(() => LiveMeeting, {
      options: { animation: 'fade', gestureEnabled: false },
    }),
    MeetingCreate: deferScreen(() => MeetingCreate),
    MeetingEditor: deferScreen(() => MeetingEditor),
    MeetingSummary: deferScreen(() => MeetingSummary),
    PracticeSummary: deferScreen(() => PracticeSummary),
    YearPlanner: deferScreen(() => YearPlanner),
  },
}
