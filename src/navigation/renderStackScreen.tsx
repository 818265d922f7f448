import { renderScreenBoundary } from './renderScreenBoundary'
import ScreenPackScope from './ScreenPackScope'

type Props = { children: React.ReactNode; route: { key: string; name: string } }

/** These screens save nothing to the active pack, so they stay open when it changes. */
const PACK_INDEPENDENT_SCREENS = new Set([
  'About',
  'AccountDelete',
  'BackupRestore',
  'LegalDocument',
  'MembershipEnded',
  'NotificationSettings',
  'Notifications',
  'PackCreate',
  'PackEditor',
  'PackJoin',
  'PackJoinDetails',
  'Safety',
  'SafetyDetail',
  'Settings',
  'SyncFailures',
  'Tabs',
  'Welcome',
])

/** The root stack's `screenLayout`. */
export function renderStackScreen(props: Props): React.ReactElement {
  const screen = renderScreenBoundary(props)
  return PACK_INDEPENDENT_SCREENS.has(props.route.name) ? (
    screen
  ) : (
    <ScreenPackScope routeKey={props.route.key}>{screen}</ScreenPackScope>
  )
}
