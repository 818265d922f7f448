import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import { layoutStyles } from './layoutStyles'

type Props = { icon: LucideIcon; size?: number; tone?: Tone }

export default function TileIcon(props: Props): React.ReactElement {
  const { icon: Glyph, size = 40, tone = 'primary' } = props
  const { colors } = useAppTheme()
  const tileStyle = {
    backgroundColor: colors[`${tone}Tint`],
    borderRadius: size * 0.3,
    height: size,
    width: size,
  }
  return (
    <View aria-hidden style={[layoutStyles.center, tileStyle]}>
      <Glyph color={colors[tone]} size={size / 2} />
    </View>
  )
}
