import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput } from 'react-native'

import { useAppTheme, useThemedStyles } from '../../global/theme/theme'
import { FONTS } from '../../global/theme/typography'
import FormField, { createInputStyles } from './FormField'

// The character count appears once the text reaches this fraction of a long field's limit.
const COUNTER_THRESHOLD = 0.9
const MIN_COUNTED_LENGTH = 20

export type InputTextProps = React.ComponentPropsWithRef<typeof TextInput> & {
  error?: string
  hint?: string
  isLeadersOnly?: boolean
  label: string
}

export default function InputText(props: InputTextProps): React.ReactElement {
  const { error, hint, isLeadersOnly, label, onBlur, onFocus, style, ...inputProps } = props
  const { t } = useTranslation()
  const { colors, isDark } = useAppTheme()
  const inputStyles = useThemedStyles(createInputStyles)
  const [isFocused, setIsFocused] = useState(false)
  const length = inputProps.value?.length ?? 0
  const limit = inputProps.maxLength ?? Infinity
  const isNearLimit = length >= Math.max(limit * COUNTER_THRESHOLD, MIN_COUNTED_LENGTH)
  return (
    <FormField
      error={error}
      hint={isNearLimit ? t('common.characterCount', { length, limit }) : hint}
      isLeadersOnly={isLeadersOnly}
      label={label}>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        // A multiline field grows with its text, so iOS scrolls the screen to keep the caret visible.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        style={[
          inputStyles.box,
          styles.text,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
          style,
        ]}
      />
    </FormField>
  )
}

const styles = StyleSheet.create({
  multiline: { lineHeight: 23, minHeight: 96, paddingTop: 12, textAlignVertical: 'top' },
  text: { fontFamily: FONTS.body, fontSize: 16, paddingVertical: 10 },
})
