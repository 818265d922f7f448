import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import { layoutStyles } from '../kit/layoutStyles'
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

/** A card that `isAlone` in its row ends in a chevron. */
type Props = HomeCount & { isAlone: boolean }

export default function CardCount(props: Props): React.ReactElement {
  const { count, icon, isAlone, label, onPress, tone } = props
  const { colors } = useAppTheme()
  const hasLargeText = useHasLargeText()
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale
  return (
    <Card isRaised onPress={onPress} style={[styles.card, { flexBasis }]}>
      <TileIcon icon={icon} tone={tone} />
      <View style={[layoutStyles.grow, hasLargeText && styles.singleLine]}>
        <AppText variant="title">{count}</AppText>
        <AppText color="textMuted" variant="label">
          {label}
        </AppText>
      </View>
      {isAlone && <ChevronRight color={colors.textMuted} size={20} />}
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
  singleLine: { alignItems: 'center', columnGap: 10, flexDirection: 'row', flexWrap: 'wrap' },
})
