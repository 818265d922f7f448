import Crown from 'lucide-react-native/icons/crown'
import Link from 'lucide-react-native/icons/link'
import LogOut from 'lucide-react-native/icons/log-out'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Unlink from 'lucide-react-native/icons/unlink'
import User from 'lucide-react-native/icons/user'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'

/** Each key also names an entry of the `members.questions` translations. */
export const MEMBER_ACTION_ICONS = {
  ban: UserMinus,
  coleader: ShieldCheck,
  denLeader: ShieldCheck,
  leader: Crown,
  leave: LogOut,
  link: Link,
  mute: MessageCircleOff,
  newCode: RefreshCw,
  parent: User,
  readmit: UserPlus,
  remove: UserMinus,
  removeLastAdult: UserMinus,
  stepDownToColeader: ShieldCheck,
  stepDownToParent: User,
  unban: UserPlus,
  unlink: Unlink,
  unmute: MessageCircle,
}

export type MemberAction = keyof typeof MEMBER_ACTION_ICONS
