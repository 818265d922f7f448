import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppTheme, useThemedStyles } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import TouchArea from '../kit/TouchArea'
import FormField, { createInputStyles } from './FormField'

type Props = {
  icon: LucideIcon
  isExpanded?: boolean
  isInvalid?: boolean
  label: string
  onPress: () => void
  /** The flex basis at the default text size. It aligns the fields of consecutive rows. */
  preferredWidth?: number
  text: string
}

/** A field that shows a chosen value and opens a picker. */
export default function InputChoice(props: Props): React.ReactElement {
  const { icon: Glyph, isExpanded, isInvalid, label, onPress, preferredWidth, text } = props
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const inputStyles = useThemedStyles(createInputStyles)
  return (
    <View style={[styles.container, { flexBasis: preferredWidth && preferredWidth * fontScale }]}>
      <FormField label={label}>
        <TouchArea
          aria-expanded={isExpanded}
          aria-label={`${label}, ${text}`}
          onPress={() => onPress()}
          style={[
            inputStyles.box,
            styles.box,
            isExpanded && inputStyles.focused,
            isInvalid && inputStyles.invalid,
          ]}>
          <Glyph color={colors.textMuted} size={18} />
          <AppText style={layoutStyles.shrink}>{text}</AppText>
        </TouchArea>
      </FormField>
    </View>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingVertical: 8 },
  container: { flexGrow: 1, flexShrink: 1 },
})
