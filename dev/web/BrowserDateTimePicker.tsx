import type { DateTimePickerProps } from '../../src/global/services/Services'

export default function BrowserDateTimePicker(props: DateTimePickerProps): React.ReactElement {
  const { label, mode, onChange, value } = props
  return (
    <input
      aria-label={`${label} picker`}
      autoFocus
      className="date-time-picker"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      type={mode}
    />
  )
}
