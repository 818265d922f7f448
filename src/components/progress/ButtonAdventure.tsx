import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { AdventureStatus } from '../../domain/progress/denYear'
import AppText from '../kit/AppText'
import TouchArea from '../kit/TouchArea'
import TileAdventure from './TileAdventure'

// Fits "Citizenship" at the default text size.
const MIN_WIDTH = 64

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
  return (
    <TouchArea
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.cell, { minWidth: MIN_WIDTH * fontScale }]}>
      <TileAdventure icon={icon} size={46} status={status} />
      <AppText align="center" color="textMuted" numberOfLines={3} variant="label">
        {label}
      </AppText>
    </TouchArea>
  )
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', gap: 5, width: '25%' } })
