import { Platform, type ViewProps } from 'react-native'

const isIos = Platform.OS === 'ios'

// iOS has no trait for 'tab' or 'tablist'. VoiceOver reads the buttons of a 'tabbar' as tabs.
export const TAB_ROLE = isIos ? 'button' : 'tab'
export const TAB_LIST_PROPS: Pick<ViewProps, 'accessibilityRole' | 'role'> = isIos
  ? { accessibilityRole: 'tabbar' }
  : { role: 'tablist' }
