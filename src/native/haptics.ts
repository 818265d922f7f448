import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback'

import type { HapticKind, Services } from '../global/services/Services'

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  checkOff: 'impactLight',
  dragEnd: 'impactLight',
  dragStart: 'impactMedium',
}

export const haptics: Services['haptics'] = { playHaptic: (kind) => trigger(FEEDBACK_TYPES[kind]) }
