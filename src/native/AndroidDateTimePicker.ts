import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import { uses24HourClock } from 'react-native-localize'

import type { DateTimePickerProps } from '../global/services/Services'
import { i18n } from '../global/translations/i18n'
import { formatPickerValue, parsePickerValue } from './pickerValues'

/**
 * Opens the system dialog once. The library's component reopens it whenever a callback prop
 * changes, which resets the user's selection.
 */
export default function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose, value } = props
  const getInitialDate = useEffectEvent(() => parsePickerValue(mode, value))
  const handleClose = useEffectEvent((pickedDate?: Date) => {
    onClose()
    if (pickedDate) {
      onChange(formatPickerValue(mode, pickedDate))
    }
  })

  useEffect(() => {
    DateTimePickerAndroid.open({
      is24Hour: uses24HourClock(),
      mode,
      // The dialog has no locale option. Its month and weekday names follow the system.
      negativeButton: { label: i18n.t('common.cancel') },
      positiveButton: { label: i18n.t('common.done') },
      onDismiss: () => handleClose(),
      onValueChange: (_event, date) => handleClose(date),
      value: getInitialDate(),
    })
    return () => {
      DateTimePickerAndroid.dismiss(mode)
    }
  }, [mode])

  return null
}
