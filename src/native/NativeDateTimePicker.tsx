import DateTimePicker from '@react-native-community/datetimepicker'
import moment from 'moment'
import { Platform } from 'react-native'
import { uses24HourClock } from 'react-native-localize'

import { DATE_FORMAT, TIME_FORMAT } from '../domain/time/localTime'
import type { DateTimePickerProps } from '../global/services/Services'
import { useAppTheme } from '../global/theme/theme'

const FORMATS = { date: DATE_FORMAT, time: TIME_FORMAT }
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const

/** Inline on iOS, and a dialog on Android. */
export default function NativeDateTimePicker(props: DateTimePickerProps): React.ReactElement {
  const { mode, onChange, onClose, value } = props
  const { colors, isDark } = useAppTheme()
  // Noon and mid-January avoid the hours that daylight saving skips.
  const date = new Date(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`)

  function reportDate(pickedDate: Date): void {
    onChange(moment(pickedDate).format(FORMATS[mode]))
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accentColor={colors.primary}
        display={IOS_DISPLAYS[mode]}
        mode={mode}
        onValueChange={(_event, pickedDate) => reportDate(pickedDate)}
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
      />
    )
  }
  return (
    <DateTimePicker
      is24Hour={uses24HourClock()}
      mode={mode}
      onDismiss={onClose}
      onValueChange={(_event, pickedDate) => {
        onClose()
        reportDate(pickedDate)
      }}
      value={date}
    />
  )
}
