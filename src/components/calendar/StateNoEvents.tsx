import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ListFilter from 'lucide-react-native/icons/list-filter'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getPlanningYear } from '../../domain/dens/programYear'
import { selectIsCalendarPending } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'
import { useShowYear } from './useShowYear'

type Props = {
  /** Draws a card, which fits below the month grid. */
  isCompact: boolean
  /** True if upcoming entries exist, and the filter hides all of them. */
  isFiltered: boolean
  onClearFilter: () => void
}

export default function StateNoEvents(props: Props): React.ReactElement {
  const { isCompact, isFiltered, onClearFilter } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showYear = useShowYear()
  const today = useToday()
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const isParent = useAppSelector(selectIsParent)
  const isPending = useAppSelector(selectIsCalendarPending)
  const isOffline = useAppSelector(selectIsOffline)
  const Message = isCompact ? CardPrompt : StateMessage

  function renderState(): React.ReactElement {
    if (isFiltered) {
      return (
        <Message
          icon={ListFilter}
          message={t('calendar.empty.filteredMessage')}
          title={t('calendar.empty.filteredTitle')}>
          <ButtonAction
            flexGrow
            label={t('calendar.filter.clear')}
            onPress={onClearFilter}
            variant="tonal"
          />
        </Message>
      )
    }
    if (isPending) {
      return isOffline ? (
        <Message
          icon={WifiOff}
          message={t('calendar.empty.offlineMessage')}
          title={t('calendar.empty.offlineTitle')}
        />
      ) : (
        <StateLoading />
      )
    }
    if (isParent) {
      return (
        <Message
          icon={CalendarDays}
          message={t('calendar.empty.parentMessage')}
          title={t('calendar.empty.title')}
        />
      )
    }
    return (
      <Message
        icon={CalendarDays}
        message={t('calendar.empty.leaderMessage')}
        title={t('calendar.empty.title')}>
        <ButtonAction
          flexGrow
          label={t('calendar.empty.add')}
          onPress={() => navigation.navigate('EventEditor', {})}
        />
        <ButtonAction
          flexGrow
          label={t('calendar.empty.import')}
          onPress={() => navigation.navigate('CalendarImport')}
          variant="tonal"
        />
        <ButtonAction
          flexGrow
          label={t('calendar.empty.planYear')}
          onPress={() => showYear(getPlanningYear(today, yearStartMonth))}
          variant="tonal"
        />
      </Message>
    )
  }

  return <View style={styles.container}>{renderState()}</View>
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingTop: 12 } })
