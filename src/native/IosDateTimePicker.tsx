import DateTimePicker from '@react-native-community/datetimepicker'
import { uses24HourClock } from 'react-native-localize'

import { getActiveLanguage } from '../domain/languages/activeLanguage'
import { LOCALES } from '../domain/languages/languages'
import type { DateTimePickerProps } from '../global/services/Services'
import { useAppTheme } from '../global/theme/theme'
import { formatPickerValue, parsePickerValue } from './pickerValues'

// A picker's locale takes precedence over the phone's 24-hour setting. This one shows only digits.
const LOCALE_WITH_24_HOURS = 'en-GB'

export default function IosDateTimePicker(props: DateTimePickerProps): React.ReactElement {
  const { mode, onChange, value } = props
  const { colors, isDark } = useAppTheme()
  return (
    <DateTimePicker
      accentColor={colors.primary}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={
        mode === 'time' && uses24HourClock() ? LOCALE_WITH_24_HOURS : LOCALES[getActiveLanguage()]
      }
      mode={mode}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parsePickerValue(mode, value)}
    />
  )
}
