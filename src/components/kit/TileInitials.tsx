import { View } from 'react-native'

import { sumBy } from '../../domain/collections'
import type { Tone } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'

const NAME_TONES: Tone[] = ['primary', 'success', 'teal', 'pink', 'purple', 'orange']
// These join the names of a household's adults.
const CONJUNCTIONS = ['&', 'e', 'y']

type Props = { name: string; size?: number; tone?: Tone }

/** Decorative, so it keeps its size at any text size: the name is beside it. */
export default function TileInitials(props: Props): React.ReactElement {
  const { name, size = 40, tone = getNameTone(name) } = props
  const { colors } = useAppTheme()
  const circleStyle = {
    backgroundColor: colors[`${tone}Tint`],
    borderRadius: size,
    height: size,
    width: size,
  }
  return (
    <View aria-hidden style={[layoutStyles.center, circleStyle]}>
      <AppText allowFontScaling={false} color={tone} variant="itemTitle">
        {getInitials(name)}
      </AppText>
    </View>
  )
}

export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .filter((word) => !CONJUNCTIONS.includes(word))
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase()
}

/** Gives a name the same tone everywhere. */
export function getNameTone(name: string): Tone {
  const characterSum = sumBy([...name], (character) => character.charCodeAt(0))
  return NAME_TONES[characterSum % NAME_TONES.length] ?? 'primary'
}
