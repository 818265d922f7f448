import LiveMeeting from '../../screens/live/LiveMeeting'
import MeetingSummary from '../../screens/live/MeetingSummary'
import MeetingEditor from '../../screens/meetings/MeetingEditor'
import TemplatePicker from '../../screens/meetings/TemplatePicker'
import { useCanPlan } from '../roleConditions'

export const meetingGroup = {
  if: useCanPlan,
  screens: {
    LiveMeeting: {
      screen: LiveMeeting,
      options: { animation: 'fade', gestureEnabled: false } as const,
    },
    MeetingEditor,
    MeetingSummary,
    TemplatePicker,
  },
}
