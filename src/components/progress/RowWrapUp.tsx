import { useNavigation } from '@react-navigation/native'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatDate } from '../../domain/time/formatting'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

type Props = { meeting: ResolvedMeeting }

/** The reminder of a meeting that has no wrap-up. */
export default function RowWrapUp(props: Props): React.ReactElement {
  const { date, id: meetingId, title } = props.meeting
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowItem
      detail={t('progress.den.wrapUpDetail', { date: formatDate(date, 'monthDay') })}
      leading={<TileIcon icon={ClipboardCheck} tone="warning" />}
      onPress={() => navigation.navigate('MeetingSummary', { meetingId })}
      title={t('progress.den.wrapUp', { title })}
    />
  )
}
