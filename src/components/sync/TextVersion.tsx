import { StyleSheet } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import Column from '../kit/Column'

type Props = { label: string; text: string; tone: Tone }

export default function TextVersion(props: Props): React.ReactElement {
  const { label, text, tone } = props
  const { colors } = useAppTheme()
  return (
    <Column gap={4} style={[styles.box, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText color={tone} variant="overline">
        {label}
      </AppText>
      <AppText selectable variant="detail">
        {text}
      </AppText>
    </Column>
  )
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.control, padding: 12 },
})
