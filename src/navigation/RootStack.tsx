import { createStackNavigator } from '@react-navigation/stack'
import { useState } from 'react'

import { useIsMotionReduced } from '../components/hooks/useIsMotionReduced'
import { layoutStyles } from '../components/kit/layoutStyles'
import SyncFailures from '../screens/sync/SyncFailures'
import Welcome from '../screens/welcome/Welcome'
import { deferScreen } from './deferScreen'
import { calendarGroup } from './groups/calendarGroup'
import { calendarImportGroup } from './groups/calendarImportGroup'
import { campoutGroup } from './groups/campoutGroup'
import { chatGroup } from './groups/chatGroup'
import { checklistGroup } from './groups/checklistGroup'
import { denGroup } from './groups/denGroup'
import { draftGroup } from './groups/draftGroup'
import { familyGroup } from './groups/familyGroup'
import { libraryGroup } from './groups/libraryGroup'
import { meetingGroup } from './groups/meetingGroup'
import { noticeGroup } from './groups/noticeGroup'
import { notificationGroup } from './groups/notificationGroup'
import { packGroup } from './groups/packGroup'
import { safetyGroup } from './groups/safetyGroup'
import { scoutGroup } from './groups/scoutGroup'
import { settingsGroup } from './groups/settingsGroup'
import { IsSwipingBackContext } from './IsSwipingBackContext'
import { renderStackScreen } from './renderStackScreen'
import RootLayout from './RootLayout'
import { Tabs } from './Tabs'

export const RootStack = createStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenLayout: renderStackScreen,
  screenOptions: { cardStyle: layoutStyles.grow, headerShown: false },
  screens: {
    Tabs,
    Welcome: deferScreen(() => Welcome),
    SyncFailures: deferScreen(() => SyncFailures),
  },
  groups: {
    calendarGroup,
    calendarImportGroup,
    campoutGroup,
    chatGroup,
    checklistGroup,
    denGroup,
    draftGroup,
    familyGroup,
    libraryGroup,
    meetingGroup,
    noticeGroup,
    notificationGroup,
    packGroup,
    safetyGroup,
    scoutGroup,
    settingsGroup,
  },
}).with(function RootNavigator({ Navigator }): React.ReactElement {
  const isMotionReduced = useIsMotionReduced()
  const [isSwipingBack, setIsSwipingBack] = useState(false)
  const screenListeners = {
    gestureCancel: () => setIsSwipingBack(false),
    gestureEnd: () => setIsSwipingBack(false),
    gestureStart: () => setIsSwipingBack(true),
  }
  return (
    <IsSwipingBackContext value={isSwipingBack}>
      <Navigator
        screenListeners={screenListeners}
        screenOptions={isMotionReduced ? { animation: 'none' } : {}}
      />
    </IsSwipingBackContext>
  )
})

type RootStackType = typeof RootStack

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
