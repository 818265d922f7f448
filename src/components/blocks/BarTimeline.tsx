import { StyleSheet, View } from 'react-native'

import type { PublishedBlock } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import Row from '../kit/Row'
import { BLOCK_TYPE_STYLES } from './blockTypeStyles'

type Props = {
  blocks: readonly Pick<PublishedBlock, 'minutes' | 'type'>[]
  /** Blocks after this index are dimmed. */
  currentIndex?: number
}

/** Shows a meeting's shape: one segment per block, as wide as its minutes. */
export default function BarTimeline(props: Props): React.ReactElement {
  const { blocks, currentIndex = Infinity } = props
  const { colors } = useAppTheme()
  if (blocks.length === 0) {
    return <View style={[styles.segment, { backgroundColor: colors.surfaceMuted }]} />
  }
  return (
    <Row aria-hidden gap={blocks.length > 30 ? 0 : 2}>
      {blocks.map(({ minutes, type }, index) => {
        const color = index > currentIndex ? 'surfaceMuted' : BLOCK_TYPE_STYLES[type].tone
        return (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: colors[color], flex: minutes }]}
          />
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({ segment: { borderRadius: 4, height: 8 } })
