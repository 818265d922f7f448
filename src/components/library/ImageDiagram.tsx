import { StyleSheet, View } from 'react-native'
import Svg, { G, Path, Text } from 'react-native-svg'

import { type Diagram, DIAGRAM_FONT_SIZE, DIAGRAM_WIDTH } from '../../domain/library/diagrams'
import { DIAGRAM_COLORS } from '../../global/theme/diagramColors'
import { FONTS } from '../../global/theme/typography'
import { listDiagramPaths } from './listDiagramPaths'

type Props = { diagram: Diagram }

export default function ImageDiagram(props: Props): React.ReactElement {
  const { description, height, labels } = props.diagram
  return (
    <View accessible aria-label={description} role="img" style={styles.frame}>
      <View style={{ aspectRatio: DIAGRAM_WIDTH / height }}>
        <Svg height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${height}`} width="100%">
          <G strokeLinejoin="round">
            {listDiagramPaths(props.diagram).map((path, index) => (
              <Path key={index} {...path} />
            ))}
          </G>
          {labels.map(({ anchor, text, x, y }, index) => (
            <Text
              fill={DIAGRAM_COLORS.outline}
              fontFamily={FONTS.medium}
              fontSize={DIAGRAM_FONT_SIZE}
              key={index}
              textAnchor={anchor ?? 'middle'}
              x={x}
              y={y}>
              {text}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { backgroundColor: DIAGRAM_COLORS.background, borderRadius: 12, padding: 10 },
})
