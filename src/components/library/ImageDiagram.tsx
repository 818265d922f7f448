import { StyleSheet, View } from 'react-native'
import Svg, { G, type Linecap, Path, Text } from 'react-native-svg'

import { type Diagram, DIAGRAM_WIDTH, type Rope } from '../../domain/library/diagrams'
import { DIAGRAM_COLORS } from '../../global/theme/diagramColors'
import { FONTS } from '../../global/theme/typography'

const ROPE_OUTLINE_WIDTH = 1.5

type Props = { diagram: Diagram }

export default function ImageDiagram(props: Props): React.ReactElement {
  const { description, height, labels, ropes, shapes } = props.diagram
  return (
    <View accessible aria-label={description} role="img" style={styles.frame}>
      <View style={{ aspectRatio: DIAGRAM_WIDTH / height }}>
        <Svg height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${height}`} width="100%">
          <G fill="none" stroke={DIAGRAM_COLORS.outline} strokeLinejoin="round">
            {shapes.map(({ fill, isFold, path }, index) => (
              <Path
                d={path}
                fill={fill ? DIAGRAM_COLORS[fill] : 'none'}
                key={index}
                strokeDasharray={isFold ? [4, 3] : undefined}
              />
            ))}
            {ropes.map((rope) => renderRope(rope, rope.path, 'round'))}
            {ropes.map((rope) => renderRope(rope, rope.overpasses, 'butt'))}
          </G>
          {labels.map(({ anchor, text, x, y }, index) => (
            <Text
              fill={DIAGRAM_COLORS.outline}
              fontFamily={FONTS.medium}
              fontSize={12}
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

function renderRope({ color, width }: Rope, path: string, outlineCap: Linecap): React.ReactElement {
  return (
    <G key={path}>
      <Path
        d={path}
        fill="none"
        strokeLinecap={outlineCap}
        strokeWidth={width + 2 * ROPE_OUTLINE_WIDTH}
      />
      <Path
        d={path}
        fill="none"
        stroke={DIAGRAM_COLORS[color]}
        strokeLinecap="round"
        strokeWidth={width}
      />
    </G>
  )
}

const styles = StyleSheet.create({
  frame: { backgroundColor: DIAGRAM_COLORS.background, borderRadius: 12, padding: 10 },
})
