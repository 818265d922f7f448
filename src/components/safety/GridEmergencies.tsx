import { StyleSheet, useWindowDimensions } from 'react-native'

import type { SafetySection } from '../../domain/safety/safetyReference'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileSafetyIcon from './TileSafetyIcon'
import { useOpenSection } from './useOpenSection'

const MIN_CARD_WIDTH = 136

type Props = { sections: readonly SafetySection[] }

/** Two columns, or one with large text. */
export default function GridEmergencies(props: Props): React.ReactElement {
  const openSection = useOpenSection()
  const { fontScale } = useWindowDimensions()
  const isNarrowScreen = useIsNarrowScreen()
  return (
    <Row flexWrap style={styles.grid}>
      {props.sections.map((section) => (
        <Card
          key={section.id}
          onPress={() => openSection(section.id)}
          style={[
            styles.card,
            isNarrowScreen && styles.narrowCard,
            { flexBasis: MIN_CARD_WIDTH * fontScale },
          ]}>
          <TileSafetyIcon section={section} size={isNarrowScreen ? 30 : 36} />
          <TextPair title={section.title} />
        </Card>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 8,
    minHeight: 60,
    padding: 10,
  },
  grid: { alignItems: 'stretch' },
  narrowCard: { minHeight: 52, padding: 8 },
})
