import { memo } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { findDiagram } from '../../domain/library/diagrams'
import { parseScript, type ScriptLine } from '../../domain/library/script'
import { FONTS } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import ImageDiagram from './ImageDiagram'

type Variant = 'body' | 'script'

type Props = {
  text: string
  /** The size of everything but spoken lines, which always have the larger `script` size. */
  variant?: Variant
}

/** Lays out plain text for reading aloud: headings, speakers, directions, steps and diagrams. */
export default memo(function TextScript(props: Props): React.ReactElement {
  const { text, variant = 'body' } = props
  return (
    <Column gap={10}>
      {parseScript(text).map((line, index) => (
        <View key={index} style={line.type === 'heading' && index > 0 && styles.heading}>
          {renderLine(line, variant)}
        </View>
      ))}
    </Column>
  )
})

function renderLine({ label, text, type }: ScriptLine, variant: Variant): React.ReactElement {
  switch (type) {
    case 'diagram': {
      const diagram = findDiagram(text)
      return diagram ? (
        <ImageDiagram diagram={diagram} />
      ) : (
        <AppText variant={variant}>{`${label} ${text}`}</AppText>
      )
    }
    case 'heading':
      return (
        <AppText role="heading" variant={variant === 'script' ? 'title' : 'itemTitle'}>
          {text}
        </AppText>
      )
    case 'speech':
      return (
        <>
          <AppText color="purple" variant="overline">
            {label}
          </AppText>
          <AppText variant="script">{text}</AppText>
        </>
      )
    case 'direction':
      return (
        <AppText color="textMuted" style={styles.direction} variant={variant}>
          {text}
        </AppText>
      )
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <AppText color="primary" style={styles.marker} variant={variant}>
            {label}
          </AppText>
          <AppText style={layoutStyles.grow} variant={variant}>
            {text}
          </AppText>
        </View>
      )
    case 'paragraph':
      return <AppText variant={variant}>{text}</AppText>
  }
}

const styles = StyleSheet.create({
  // iOS selects a family's face by fontStyle. With it, Android would look for another font file.
  direction: { fontFamily: FONTS.italic, fontStyle: Platform.OS === 'ios' ? 'italic' : 'normal' },
  heading: { marginTop: 8 },
  listItem: { flexDirection: 'row', gap: 8 },
  marker: { fontFamily: FONTS.medium, minWidth: 14 },
})
