import { memo } from 'react'
import { Platform, StyleSheet, View } from 'react-native'

import { findDiagram } from '../../domain/library/diagrams'
import { parseScript, type ScriptLine } from '../../domain/library/script'
import type { ColorName } from '../../global/theme/colors'
import { LIGHT_THEME } from '../../global/theme/theme'
import { FONTS, type TextVariant } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import ImageDiagram from './ImageDiagram'
import TextListMarker from './TextListMarker'

type Variant = 'body' | 'liveScript'

type VariantStyle = Record<'direction' | 'heading' | 'speech', TextVariant> & {
  gap: number
  speakerColor: ColorName
}

const VARIANT_STYLES: Record<Variant, VariantStyle> = {
  body: {
    direction: 'body',
    gap: 12,
    heading: 'itemTitle',
    speakerColor: 'textMuted',
    speech: 'script',
  },
  liveScript: {
    direction: 'script',
    gap: 18,
    heading: 'title',
    speakerColor: 'accent',
    speech: 'liveScript',
  },
}

type Props = {
  text: string
  /** `liveScript` is readable at arm's length. */
  variant?: Variant
}

/** Lays out plain text for reading aloud: headings, speakers, directions, steps and diagrams. */
export default memo(function TextScript(props: Props): React.ReactElement {
  const { text, variant = 'body' } = props
  return (
    <Column gap={VARIANT_STYLES[variant].gap}>
      {parseScript(text).map((line, index) => (
        <View key={index} style={line.type === 'heading' && index > 0 && styles.heading}>
          {renderLine(line, variant)}
        </View>
      ))}
    </Column>
  )
})

function renderLine({ label, text, type }: ScriptLine, variant: Variant): React.ReactElement {
  const { direction, heading, speakerColor, speech } = VARIANT_STYLES[variant]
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
        <AppText role="heading" variant={heading}>
          {text}
        </AppText>
      )
    case 'speech':
      return (
        <View style={variant === 'body' && styles.speech}>
          <AppText color={speakerColor} variant="overline">
            {label}
          </AppText>
          <AppText variant={speech}>{text}</AppText>
        </View>
      )
    case 'direction':
      return (
        <AppText color="textMuted" style={styles.direction} variant={direction}>
          {text}
        </AppText>
      )
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <TextListMarker label={label} variant={variant} />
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
  listItem: { alignItems: 'flex-start', flexDirection: 'row', gap: 10 },
  // The accent color is the same in both schemes.
  speech: { borderLeftColor: LIGHT_THEME.colors.accent, borderLeftWidth: 3, paddingLeft: 12 },
})
