import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import { MIN_TOUCH_TARGET, RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import { getEntryTone } from './eventTypeStyles'

const MAX_DOT_COUNT = 4

type Props = {
  date: LocalDate
  entries: readonly CalendarEntry[]
  isSelected: boolean
  isToday: boolean
  onPress: () => void
}

/** One day of the month grid, with a dot for each entry. A canceled event's dot is an outline. */
export default function ButtonDay(props: Props): React.ReactElement {
  const { date, entries, isSelected, isToday, onPress } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const labelParts = [
    formatDate(date, 'long'),
    entries.length > 0 && t('calendar.eventCount', { count: entries.length }),
    isToday && t('common.today'),
    isSelected && t('calendar.month.selected'),
  ]
  return (
    <TouchArea
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.day}>
      <View
        collapsable={false}
        style={[
          layoutStyles.center,
          styles.circle,
          isToday && { backgroundColor: colors.primaryTint },
          isSelected && { backgroundColor: colors.primary },
        ]}>
        <AppText color={isSelected ? 'onPrimary' : 'text'} variant="control">
          {formatDate(date, 'day')}
        </AppText>
      </View>
      <Row gap={2}>
        {entries.slice(0, MAX_DOT_COUNT).map((entry) => {
          const color = colors[getEntryTone(entry)]
          const fillStyle = !entry.isCanceled && { backgroundColor: color }
          return <View key={entry.id} style={[styles.dot, { borderColor: color }, fillStyle]} />
        })}
      </Row>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, minHeight: 28, minWidth: 28 },
  day: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    gap: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingTop: 6,
  },
  dot: { borderRadius: 3, borderWidth: 1, height: 6, width: 6 },
})
