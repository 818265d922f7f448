import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import TileIcon from '../kit/TileIcon'

// At 100% text size. With larger text, the cards stack instead of breaking words.
const MIN_CARD_WIDTH = 130

export type HomeCount = {
  count: number
  icon: LucideIcon
  label: string
  onPress: () => void
  tone: Tone
}

export default function CardCount(props: HomeCount): React.ReactElement {
  const { count, icon, label, onPress, tone } = props
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale
  return (
    <Card isRaised onPress={onPress} style={[styles.card, { flexBasis }]}>
      <TileIcon icon={icon} tone={tone} />
      <Column flexGrow gap={0}>
        <AppText variant="title">{count}</AppText>
        <AppText color="textMuted" variant="label">
          {label}
        </AppText>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 10,
    padding: 12,
  },
})
