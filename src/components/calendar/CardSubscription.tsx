import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import Card from '../kit/Card'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSubscription } from './useShowSubscription'

export default function CardSubscription(): React.ReactElement | null {
  const { t } = useTranslation()
  const showSubscription = useShowSubscription()
  const hasPack = useAppSelector((state) => selectActivePackId(state) !== null)
  const isOffline = useAppSelector(selectIsOffline)
  return hasPack ? (
    <Card style={styles.card}>
      <RowItem
        detail={t('calendar.subscription.summary')}
        isDisabled={isOffline}
        leading={<TileIcon icon={CalendarPlus} tone={isOffline ? 'neutral' : 'primary'} />}
        onPress={showSubscription}
        title={t('calendar.subscription.title')}
      />
    </Card>
  ) : null
}

const styles = StyleSheet.create({ card: { marginTop: 16, padding: 0 } })
