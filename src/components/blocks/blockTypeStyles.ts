import type { LucideIcon } from 'lucide-react-native'
import Award from 'lucide-react-native/icons/award'
import Flag from 'lucide-react-native/icons/flag'
import Megaphone from 'lucide-react-native/icons/megaphone'
import MoonStar from 'lucide-react-native/icons/moon-star'
import Puzzle from 'lucide-react-native/icons/puzzle'
import Shapes from 'lucide-react-native/icons/shapes'
import Users from 'lucide-react-native/icons/users'

import type { BlockType } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'

export const BLOCK_TYPE_STYLES: Record<BlockType, { icon: LucideIcon; tone: Tone }> = {
  gathering: { icon: Users, tone: 'teal' },
  opening: { icon: Flag, tone: 'primary' },
  ceremony: { icon: Award, tone: 'purple' },
  activity: { icon: Puzzle, tone: 'success' },
  announcements: { icon: Megaphone, tone: 'orange' },
  closing: { icon: MoonStar, tone: 'pink' },
  other: { icon: Shapes, tone: 'neutral' },
}
