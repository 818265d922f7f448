import type { StaticScreenProps } from '@react-navigation/native'

import AwardImportReview from '../../components/awards/AwardImportReview'
import ScreenMeetingMissing from '../../components/meetings/ScreenMeetingMissing'
import type { AwardRow } from '../../domain/awards/parseAwardCsv'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'

type Props = StaticScreenProps<{
  incompleteRowNumbers: number[]
  meetingId: string
  rows: AwardRow[]
}>

export default function AwardImport(props: Props): React.ReactElement {
  const { meetingId, ...file } = props.route.params
  const meeting = useAppSelector((state) => selectRecord(state, 'meeting', meetingId))
  return meeting ? <AwardImportReview {...file} meeting={meeting} /> : <ScreenMeetingMissing />
}
