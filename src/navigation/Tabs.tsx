import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import House from 'lucide-react-native/icons/house'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import type common from '../global/translations/en/common.json'
import { i18n } from '../global/translations/i18n'
import Calendar from '../screens/calendar/Calendar'
import Chat from '../screens/chat/Chat'
import ParentHome from '../screens/family/ParentHome'
import LeaderHome from '../screens/home/LeaderHome'
import Library from '../screens/library/Library'
import Meetings from '../screens/meetings/Meetings'
import Pack from '../screens/packs/Pack'
import More from '../screens/settings/More'
import BarTabs from './BarTabs'
import { deferScreen } from './deferScreen'
import { renderScreenBoundary } from './renderScreenBoundary'
import { useCanPlan, useIsParent } from './roleConditions'
import TabStoreScope from './TabStoreScope'

/** The tabs follow the member's role, so a role change takes effect at once. */
export const Tabs = createBottomTabNavigator({
  screenLayout: (props) => (
    <TabStoreScope routeKey={props.route.key}>{renderScreenBoundary(props)}</TabStoreScope>
  ),
  screenOptions: { headerShown: false },
  tabBar: (props) => <BarTabs {...props} />,
  screens: {
    LeaderHome: deferScreen(() => LeaderHome, {
      if: useCanPlan,
      options: createTabOptions('home', House),
    }),
    ParentHome: deferScreen(() => ParentHome, {
      if: useIsParent,
      options: createTabOptions('home', House),
    }),
    Meetings: deferScreen(() => Meetings, {
      if: useCanPlan,
      options: createTabOptions('meetings', ClipboardList),
    }),
    Calendar: deferScreen(() => Calendar, {
      options: createTabOptions('calendar', CalendarDays),
    }),
    Chat: deferScreen(() => Chat, {
      if: useIsParent,
      options: createTabOptions('chat', MessageCircle),
    }),
    Library: deferScreen(() => Library, {
      if: useCanPlan,
      options: createTabOptions('library', BookOpen),
    }),
    Pack: deferScreen(() => Pack, {
      if: useCanPlan,
      options: createTabOptions('pack', Users),
    }),
    More: deferScreen(() => More, {
      options: createTabOptions('more', Ellipsis),
    }),
  },
}).with(function TabNavigator({ Navigator }): React.ReactElement {
  // Subscribes to the language, so that the titles are computed again when it changes.
  useTranslation()
  return <Navigator />
})

function createTabOptions(titleKey: keyof typeof common.tabs, Glyph: LucideIcon) {
  return (): BottomTabNavigationOptions => ({
    title: i18n.t(`common.tabs.${titleKey}`),
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  })
}
