import type { StaticScreenProps } from '@react-navigation/native'

import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import ScreenWrapUp from '../../components/wrapUp/ScreenWrapUp'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

type Props = StaticScreenProps<{ meetingId: string }>

export default function MeetingSummary(props: Props): React.ReactElement {
  const meeting = useAppSelector((state) => selectMeeting(state, props.route.params.meetingId))
  return meeting ? <ScreenWrapUp key={meeting.id} meeting={meeting} /> : <ScreenMeetingMissing />
}
