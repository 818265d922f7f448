import { createStackNavigator } from '@react-navigation/stack'

import { layoutStyles } from '../components/kit/layoutStyles'
import PublishedPlan from '../screens/family/PublishedPlan'
import PackCreate from '../screens/packs/PackCreate'
import PackJoin from '../screens/packs/PackJoin'
import SyncFailures from '../screens/sync/SyncFailures'
import Welcome from '../screens/welcome/Welcome'
import { calendarGroup } from './groups/calendarGroup'
import { calendarImportGroup } from './groups/calendarImportGroup'
import { libraryGroup } from './groups/libraryGroup'
import { meetingGroup } from './groups/meetingGroup'
import { safetyGroup } from './groups/safetyGroup'
import { scoutGroup } from './groups/scoutGroup'
import RootLayout from './RootLayout'
import { Tabs } from './Tabs'

export const RootStack = createStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenOptions: { cardStyle: layoutStyles.grow, headerShown: false },
  screens: { Tabs, Welcome, PackCreate, PackJoin, PublishedPlan, SyncFailures },
  groups: {
    calendarGroup,
    calendarImportGroup,
    libraryGroup,
    meetingGroup,
    safetyGroup,
    scoutGroup,
  },
})

type RootStackType = typeof RootStack

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
