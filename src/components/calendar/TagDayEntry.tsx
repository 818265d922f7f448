import { StyleSheet, View } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { isPackEvent } from '../../domain/packYear/yearMonths'
import { useAppTheme } from '../../global/theme/theme'
import { getEntryTone } from './eventTypeStyles'
import { entryStyles } from './RowEntry'
import TextDayLabel from './TextDayLabel'

type Props = { entry: CalendarEntry; label: string }

/** An entry's pill in the month grid. A pack event's is filled, and any other is tinted. */
export default function TagDayEntry(props: Props): React.ReactElement {
  const { entry, label } = props
  const { isCanceled } = entry
  const { colors } = useAppTheme()
  const tone = getEntryTone(entry)
  const isFilled = isPackEvent(entry) && !isCanceled

  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[isFilled ? tone : (`${tone}Tint` as const)] },
      ]}>
      <TextDayLabel
        color={isFilled ? 'onPrimary' : tone}
        style={isCanceled && entryStyles.canceledTitle}>
        {label}
      </TextDayLabel>
    </View>
  )
}

const styles = StyleSheet.create({ pill: { borderRadius: 4 } })
