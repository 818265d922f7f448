import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'
import { useHasLargeText } from '../hooks/useHasLargeText'
import Column from '../kit/Column'
import ScreenHero from '../layout/ScreenHero'
import ImageCampsite, { CAMPSITE_ASPECT_RATIO } from './ImageCampsite'
import ImageDerby from './ImageDerby'
import ImageMedal from './ImageMedal'
import ImageSignpost from './ImageSignpost'

const DESIGN_WIDTH = 390
// Large text moves above an image that leaves it less than this width.
const MIN_LARGE_TEXT_WIDTH = 240

/** The size of the area for text at DESIGN_WIDTH, which is clear of the image's bright parts. */
const ILLUSTRATIONS = {
  campsite: { image: <ImageCampsite stars="none" />, minHeight: 54, width: 244 },
  derby: { image: <ImageDerby />, minHeight: 60, width: 216 },
  medal: { image: <ImageMedal />, minHeight: 92, width: 208 },
  signpost: { image: <ImageSignpost />, minHeight: 76, width: 276 },
}

type Props = {
  card?: React.ReactNode
  children: React.ReactNode
  /** Spans the screen's width, above the image's bright parts. */
  heading?: React.ReactNode
  illustration: keyof typeof ILLUSTRATIONS
  offlineMessage?: string
}

/** A ScreenHero with its text beside an illustration. It grows upward to fit the text. */
export default function HeroIllustrated(props: Props): React.ReactElement {
  const { children, heading, illustration, ...heroProps } = props
  const { image, minHeight, width } = ILLUSTRATIONS[illustration]
  const scale = useWindowDimensions().width / DESIGN_WIDTH
  const isTextAboveImage = useHasLargeText() && width < MIN_LARGE_TEXT_WIDTH
  const backdrop = (
    <View style={styles.backdrop}>
      <View style={styles.image}>{image}</View>
    </View>
  )
  return (
    <ScreenHero {...heroProps} backdrop={backdrop} edgeColor={ILLUSTRATION_COLORS.ground}>
      {heading}
      {isTextAboveImage && children}
      <Column
        gap={4}
        style={[
          styles.text,
          !heading && styles.bottomAligned,
          { minHeight: minHeight * scale, width: width * scale },
        ]}>
        {!isTextAboveImage && children}
      </Column>
    </ScreenHero>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden' },
  bottomAligned: { justifyContent: 'flex-end' },
  image: { aspectRatio: CAMPSITE_ASPECT_RATIO, bottom: 0, position: 'absolute', width: '100%' },
  text: { paddingBottom: 6 },
})
