import { StyleSheet, useWindowDimensions } from 'react-native'

import type { SafetySection } from '../../domain/safety/safetyReference'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileSafetyIcon from './TileSafetyIcon'
import { useOpenSection } from './useOpenSection'

const MIN_CARD_WIDTH = 152

type Props = { sections: readonly SafetySection[] }

/** Two columns, or one on a narrow screen or with large text. */
export default function GridEmergencies(props: Props): React.ReactElement {
  const openSection = useOpenSection()
  const { fontScale } = useWindowDimensions()
  return (
    <Row flexWrap style={styles.grid}>
      {props.sections.map((section) => (
        <Card
          key={section.id}
          onPress={() => openSection(section.id)}
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
          <TileSafetyIcon section={section} size={36} />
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
})
