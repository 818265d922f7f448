import type { LucideIcon } from 'lucide-react-native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Flag from 'lucide-react-native/icons/flag'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Tent from 'lucide-react-native/icons/tent'
import Trophy from 'lucide-react-native/icons/trophy'

import type { CalendarEntry, EntryType } from '../../domain/calendar/calendarEntries'
import type { EventType } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'

type TypeStyle = { icon: LucideIcon; tone: Tone }

export const EVENT_TYPE_STYLES: Record<EventType, TypeStyle> = {
  den_meeting: { icon: PawPrint, tone: 'teal' },
  pack_night: { icon: Flag, tone: 'primary' },
  campout: { icon: Tent, tone: 'success' },
  derby: { icon: Trophy, tone: 'orange' },
  other: { icon: CalendarIcon, tone: 'purple' },
}

export const EVENT_TYPES = Object.keys(EVENT_TYPE_STYLES) as EventType[]

export const ENTRY_TYPE_STYLES: Record<EntryType, TypeStyle> = {
  ...EVENT_TYPE_STYLES,
  meeting: { icon: ClipboardList, tone: 'neutral' },
}

export const ENTRY_TYPES = Object.keys(ENTRY_TYPE_STYLES) as EntryType[]

export function getEntryTone({ isCanceled, type }: CalendarEntry): Tone {
  return isCanceled ? 'neutral' : ENTRY_TYPE_STYLES[type].tone
}
