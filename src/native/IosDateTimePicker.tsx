import DateTimePicker from '@react-native-community/datetimepicker'

import type { DateTimePickerProps } from '../global/services/Services'
import { useAppTheme } from '../global/theme/theme'
import { formatPickerValue, parsePickerValue } from './pickerValues'

export default function IosDateTimePicker(props: DateTimePickerProps): React.ReactElement {
  const { mode, onChange, value } = props
  const { colors, isDark } = useAppTheme()
  return (
    <DateTimePicker
      accentColor={colors.primary}
      display={mode === 'date' ? 'inline' : 'spinner'}
      mode={mode}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parsePickerValue(mode, value)}
    />
  )
}
