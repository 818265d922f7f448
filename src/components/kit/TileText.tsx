import { View } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import { MAX_TILE_FONT_SCALE } from '../../global/theme/typography'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'

type Props = { size?: number; text: string; tone: Tone }

/** A TileIcon with one or two characters in place of the icon. */
export default function TileText(props: Props): React.ReactElement {
  const { size = 40, text, tone } = props
  const { colors } = useAppTheme()
  const tileStyle = {
    backgroundColor: colors[`${tone}Tint`],
    borderRadius: size * 0.3,
    minHeight: size,
    minWidth: size,
  }
  return (
    <View style={[layoutStyles.center, tileStyle]}>
      <AppText color={tone} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} variant="itemTitle">
        {text}
      </AppText>
    </View>
  )
}
