import { Text, type TextProps } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '../../global/theme/typography'

type Props = TextProps & { align?: 'center' | 'right'; color?: ColorName; variant?: TextVariant }

export default function AppText(props: Props): React.ReactElement {
  const { align, color = 'text', style, variant = 'body', ...textProps } = props
  const { colors } = useAppTheme()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  )
}
