import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native'

import { useAppTheme, useThemedStyles } from '../../global/theme/theme'
import { FONTS } from '../../global/theme/typography'
import ButtonIcon from '../kit/ButtonIcon'
import Row from '../kit/Row'
import { createInputStyles } from './FormField'

type Props = {
  isInvalid?: boolean
  label: string
  max: number
  min: number
  /** Receives NaN for an empty field. An entered number may be out of range; validate it. */
  onChange: (value: number) => void
  value: number
}

export default function InputStepper(props: Props): React.ReactElement {
  const { isInvalid, label, max, min, onChange, value } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const inputStyles = useThemedStyles(createInputStyles)
  const { fontScale } = useWindowDimensions()

  function stepValue(step: number): void {
    onChange(Math.min(Math.max((value || 0) + step, min), max))
  }

  // The outer Row keeps the box from stretching in a column.
  return (
    <Row>
      <Row gap={0} style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}>
        <ButtonIcon
          color="primary"
          icon={Minus}
          isDisabled={value <= min}
          isRepeatable
          label={t('common.decrease', { label })}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          maxLength={3}
          onChangeText={(text) => onChange(parseInt(text, 10))}
          returnKeyType="done"
          selectTextOnFocus
          style={[styles.input, { color: colors.text, width: 38 * fontScale }]}
          value={Number.isNaN(value) ? '' : String(value)}
        />
        <ButtonIcon
          color="primary"
          icon={Plus}
          isDisabled={value >= max}
          isRepeatable
          label={t('common.increase', { label })}
          onPress={() => stepValue(1)}
        />
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0 },
  input: {
    alignSelf: 'stretch',
    fontFamily: FONTS.heading,
    fontSize: 18,
    padding: 0,
    textAlign: 'center',
  },
})
