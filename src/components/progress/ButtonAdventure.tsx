import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { AdventureStatus } from '../../domain/progress/denYear'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import TouchArea from '../kit/TouchArea'
import TileAdventure from './TileAdventure'

// Fits "Citizenship" at the default text size.
const MIN_WIDTH = 64
// Keeps the labels of adjacent cells apart on a wide phone.
const MAX_LABEL_WIDTH = 78

type Props = {
  accessibilityLabel?: string
  icon: LucideIcon
  label: string
  onPress: () => void
  status: AdventureStatus
}

/** One cell of CardDenAdventures. Four fit in a row, and fewer with large text. */
export default function ButtonAdventure(props: Props): React.ReactElement {
  const { accessibilityLabel, icon, label, onPress, status } = props
  const { fontScale } = useWindowDimensions()
  const hasLargeText = useHasLargeText()
  return (
    <TouchArea
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.cell, hasLargeText && styles.wideCell, { minWidth: MIN_WIDTH * fontScale }]}>
      <TileAdventure icon={icon} size={46} status={status} />
      <AppText
        align="center"
        color="textMuted"
        numberOfLines={3}
        style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
        variant="label">
        {label}
      </AppText>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 5, width: '25%' },
  wideCell: { width: '50%' },
})
