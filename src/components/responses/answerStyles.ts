import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import X from 'lucide-react-native/icons/x'

import type { RsvpAnswer } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'

export const ANSWER_STYLES: Record<RsvpAnswer, { icon: LucideIcon; tone: Tone }> = {
  yes: { icon: Check, tone: 'success' },
  maybe: { icon: CircleQuestionMark, tone: 'warning' },
  no: { icon: X, tone: 'danger' },
}
