import type { StaticScreenProps } from '@react-navigation/native'

import AwardImportReview from '../../components/awards/AwardImportReview'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import type { Sheet } from '../../domain/csv/readSheet'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

type Props = StaticScreenProps<{ meetingId: string; sheet: Sheet }>

export default function AwardImport(props: Props): React.ReactElement {
  const { meetingId, sheet } = props.route.params
  const meeting = useAppSelector((state) => selectMeeting(state, meetingId))
  return meeting ? <AwardImportReview meeting={meeting} sheet={sheet} /> : <ScreenMeetingMissing />
}
