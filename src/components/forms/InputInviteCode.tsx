import { useState } from 'react'
import { Platform, StyleSheet, TextInput, View } from 'react-native'

import { INVITE_CODE_LENGTH } from '../../domain/limits'
import { useThemedStyles } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import { createInputStyles } from './FormField'

// Android's predictive keyboards repeat text that onChangeText rewrites. This type turns them off.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
// Eight cells share the screen's width, so larger characters would be clipped.
const MAX_FONT_SCALE = 1.4

type Props = {
  autoFocus?: boolean
  isInvalid: boolean
  label: string
  /** Receives the entered or pasted text, from which the caller extracts the code. */
  onChangeText: (text: string) => void
  onSubmit?: () => void
  value: string
}

/** Draws one cell per character, under a transparent input that also accepts a pasted link. */
export default function InputInviteCode(props: Props): React.ReactElement {
  const { autoFocus, isInvalid, label, onChangeText, onSubmit, value } = props
  const inputStyles = useThemedStyles(createInputStyles)
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View>
      <Row aria-hidden gap={5}>
        {Array.from({ length: INVITE_CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              layoutStyles.center,
              styles.cell,
              index === INVITE_CODE_LENGTH / 2 && styles.groupStart,
              isFocused && index === value.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}>
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="title">
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        caretHidden
        keyboardType={KEYBOARD_TYPE}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onSubmitEditing={onSubmit}
        returnKeyType={onSubmit ? 'go' : 'done'}
        spellCheck={false}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 54, paddingHorizontal: 0 },
  groupStart: { marginLeft: 8 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
})
