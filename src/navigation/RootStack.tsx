import { createStackNavigator } from '@react-navigation/stack'

import { layoutStyles } from '../components/kit/layoutStyles'
import PublishedPlan from '../screens/family/PublishedPlan'
import LiveMeeting from '../screens/live/LiveMeeting'
import MeetingSummary from '../screens/live/MeetingSummary'
import MeetingEditor from '../screens/meetings/MeetingEditor'
import TemplatePicker from '../screens/meetings/TemplatePicker'
import PackCreate from '../screens/packs/PackCreate'
import PackJoin from '../screens/packs/PackJoin'
import SyncFailures from '../screens/sync/SyncFailures'
import Welcome from '../screens/welcome/Welcome'
import RootLayout from './RootLayout'
import { Tabs, useIsLeader } from './Tabs'

export const RootStack = createStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenOptions: { cardStyle: layoutStyles.grow, headerShown: false },
  screens: { Tabs, Welcome, PackCreate, PackJoin, PublishedPlan, SyncFailures },
  groups: {
    meetings: {
      if: useIsLeader,
      screens: {
        LiveMeeting: { screen: LiveMeeting, options: { animation: 'fade', gestureEnabled: false } },
        MeetingEditor,
        MeetingSummary,
        TemplatePicker,
      },
    },
  },
})

type RootStackType = typeof RootStack

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
