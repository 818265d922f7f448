import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import TileIcon from '../kit/TileIcon'

type Props = { count: number; icon: LucideIcon; label: string; onPress: () => void; tone: Tone }

export default function CardCount(props: Props): React.ReactElement {
  const { count, icon, label, onPress, tone } = props
  return (
    <Card isRaised onPress={onPress} style={styles.card}>
      <TileIcon icon={icon} tone={tone} />
      <Column gap={0} grows>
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
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    padding: 12,
  },
})
