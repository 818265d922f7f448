import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import BannerNotice from '../kit/BannerNotice'

type Props = { meetingId: string }

export default function BannerRunConflict(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasConflict = useAppSelector((state) =>
    state.planning.failures.some(
      ({ change, reason }) =>
        reason === 'field_conflict' &&
        change.recordType === 'meetingRun' &&
        change.recordId === props.meetingId,
    ),
  )
  if (!hasConflict) {
    return null
  }
  return (
    <BannerNotice
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncFailures') }}
      message={t('live.conflict')}
    />
  )
}
