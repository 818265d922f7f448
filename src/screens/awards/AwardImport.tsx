import type { StaticScreenProps } from '@react-navigation/native'

import AwardImportReview from '../../components/awards/AwardImportReview'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import type { AwardRow } from '../../domain/awards/parseAwardCsv'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

type Props = StaticScreenProps<{
  incompleteRowNumbers: number[]
  meetingId: string
  rows: AwardRow[]
}>

export default function AwardImport(props: Props): React.ReactElement {
  const { meetingId, ...file } = props.route.params
  const meeting = useAppSelector((state) => selectMeeting(state, meetingId))
  return meeting ? <AwardImportReview {...file} meeting={meeting} /> : <ScreenMeetingMissing />
}
