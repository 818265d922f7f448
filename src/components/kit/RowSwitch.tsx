import { Switch } from 'react-native-paper'

import RowItem from './RowItem'

type Props = {
  detail?: string
  isDisabled?: boolean
  isOn: boolean
  leading?: React.ReactNode
  onChange: (isOn: boolean) => void
  title: string
}

export default function RowSwitch(props: Props): React.ReactElement {
  const { isOn, onChange, ...rowProps } = props
  const { isDisabled, title } = rowProps
  return (
    <RowItem
      {...rowProps}
      trailing={
        <Switch aria-label={title} disabled={isDisabled} onValueChange={onChange} value={isOn} />
      }
    />
  )
}
