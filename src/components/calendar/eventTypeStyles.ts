import type { LucideIcon } from 'lucide-react-native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import Flag from 'lucide-react-native/icons/flag'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Tent from 'lucide-react-native/icons/tent'
import Trophy from 'lucide-react-native/icons/trophy'

import type { EventType } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'

export const EVENT_TYPE_STYLES: Record<EventType, { icon: LucideIcon; tone: Tone }> = {
  den_meeting: { icon: PawPrint, tone: 'teal' },
  pack_night: { icon: Flag, tone: 'primary' },
  campout: { icon: Tent, tone: 'success' },
  derby: { icon: Trophy, tone: 'orange' },
  other: { icon: CalendarIcon, tone: 'purple' },
}

export const EVENT_TYPES = Object.keys(EVENT_TYPE_STYLES) as EventType[]
