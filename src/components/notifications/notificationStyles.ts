import type { LucideIcon } from 'lucide-react-native'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Bell from 'lucide-react-native/icons/bell'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Users from 'lucide-react-native/icons/users'

import type { LocalNotificationKind } from '../../domain/notifications/notificationKinds'
import type { Tone } from '../../global/theme/colors'

export const NOTIFICATION_STYLES: Record<LocalNotificationKind, { icon: LucideIcon; tone: Tone }> =
  {
    announcement: { icon: Megaphone, tone: 'orange' },
    checklist_reminder: { icon: ListChecks, tone: 'warning' },
    direct_message: { icon: MessageCircle, tone: 'primary' },
    event_canceled: { icon: CalendarX, tone: 'danger' },
    event_changed: { icon: CalendarClock, tone: 'warning' },
    event_reminder: { icon: AlarmClock, tone: 'teal' },
    group_message: { icon: Users, tone: 'teal' },
    meeting_published: { icon: ClipboardList, tone: 'purple' },
    other: { icon: Bell, tone: 'neutral' },
    rsvp_request: { icon: CalendarCheck, tone: 'success' },
    spot_released: { icon: HandHelping, tone: 'orange' },
  }
