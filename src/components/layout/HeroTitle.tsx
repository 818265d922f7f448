import { useWindowDimensions } from 'react-native'

import type { TextVariant } from '../../global/theme/typography'
import AppText from '../kit/AppText'

// The longest titles that fit on about two lines of a reference-width screen.
const REFERENCE_WIDTH = 390
const MAX_DISPLAY_LENGTH = 40
const MAX_HEADLINE_LENGTH = 56
const MAX_FONT_SCALE = 1.5

type Props = Omit<React.ComponentProps<typeof AppText>, 'children'> & { title: string }

/** The title of a ScreenHero. A longer title gets a smaller size, and is never truncated. */
export default function HeroTitle(props: Props): React.ReactElement {
  const { title, ...textProps } = props
  const { fontScale, width } = useWindowDimensions()
  return (
    <AppText
      color="onHeader"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      role="heading"
      variant={getTitleVariant((title.length * fontScale * REFERENCE_WIDTH) / width)}
      {...textProps}>
      {title}
    </AppText>
  )
}

function getTitleVariant(scaledLength: number): TextVariant {
  if (scaledLength <= MAX_DISPLAY_LENGTH) {
    return 'display'
  }
  return scaledLength <= MAX_HEADLINE_LENGTH ? 'headline' : 'title'
}
