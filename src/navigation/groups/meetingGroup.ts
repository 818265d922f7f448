import LiveMeeting from '../../screens/live/LiveMeeting'
import MeetingSummary from '../../screens/live/MeetingSummary'
import PracticeSummary from '../../screens/live/PracticeSummary'
import MeetingEditor from '../../screens/meetings/MeetingEditor'
import TemplatePicker from '../../screens/meetings/TemplatePicker'
import { deferScreen } from '../deferScreen'
import { useCanPlan } from '../roleConditions'

export const meetingGroup = {
  if: useCanPlan,
  screens: {
    LiveMeeting: deferScreen(() => LiveMeeting, {
      options: { animation: 'fade', gestureEnabled: false },
    }),
    MeetingEditor: deferScreen(() => MeetingEditor),
    MeetingSummary: deferScreen(() => MeetingSummary),
    PracticeSummary: deferScreen(() => PracticeSummary),
    TemplatePicker: deferScreen(() => TemplatePicker),
  },
}
