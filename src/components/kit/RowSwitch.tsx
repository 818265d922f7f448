import { StyleSheet } from 'react-native'
import { Switch } from 'react-native-paper'

import { useAppTheme } from '../../global/theme/theme'
import PaperThemeScope from './PaperThemeScope'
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
  const { colors } = useAppTheme()
  return (
    <RowItem
      {...rowProps}
      trailing={
        <PaperThemeScope>
          <Switch
            aria-label={title}
            disabled={isDisabled}
            onValueChange={onChange}
            style={isDisabled && styles.disabled}
            thumbColor={isOn ? colors.primary : colors.onHeader}
            trackColor={{ false: colors.outline, true: colors.switchTrack }}
            value={isOn}
          />
        </PaperThemeScope>
      }
    />
  )
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } })
