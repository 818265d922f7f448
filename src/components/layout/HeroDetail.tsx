import type { LucideIcon } from 'lucide-react-native'
import { useWindowDimensions } from 'react-native'

import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import Row from '../kit/Row'
import { preventPhraseBreaks } from './preventPhraseBreaks'

// The characters that fit beside an illustration on a 320-point screen, at the default text size.
const MAX_PHRASE_LENGTH = 20

type Props = { icon?: LucideIcon; text: string; trailingIcon?: LucideIcon }

/** A line of detail under the title of a ScreenHero. */
export default function HeroDetail(props: Props): React.ReactElement {
  const { icon: LeadingIcon, text, trailingIcon: TrailingIcon } = props
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  return (
    <Row gap={6}>
      {LeadingIcon && <LeadingIcon color={colors.onHeaderMuted} size={15} />}
      <AppText color="onHeaderMuted" style={layoutStyles.shrink} variant="detail">
        {preventValueBreaks(preventPhraseBreaks(text, MAX_PHRASE_LENGTH / fontScale))}
      </AppText>
      {TrailingIcon && <TrailingIcon color={colors.onHeaderMuted} size={15} />}
    </Row>
  )
}
