import { useState } from 'react'
import { Platform, RefreshControl, type RefreshControlProps, StyleSheet } from 'react-native'

import { useAppTheme } from '../../global/theme/theme'
import { refreshAllResources } from '../../redux/account/sessionListeners'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectHasSession } from '../../redux/session/sessionSlice'

/** Android wraps a scroll view in its refresh control, to which it passes these props. */
type Props = Pick<RefreshControlProps, 'children' | 'style'>

/** The `refreshControl` of a list of server data. It does nothing without a session. */
export default function PullToRefresh(props: Props): React.ReactElement | null {
  const { children, style = styles.aboveHero } = props
  const dispatch = useAppDispatch()
  const { colors } = useAppTheme()
  const hasSession = useAppSelector(selectHasSession)
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshList(): Promise<void> {
    setIsRefreshing(true)
    await dispatch(refreshAllResources())
    setIsRefreshing(false)
  }

  // iOS ignores `enabled`.
  if (Platform.OS === 'ios' && !hasSession) {
    return null
  }
  return (
    <RefreshControl
      colors={[colors.primary]}
      enabled={hasSession}
      onRefresh={refreshList}
      progressBackgroundColor={colors.surface}
      refreshing={isRefreshing}
      style={style}
      tintColor={colors.outline}>
      {children}
    </RefreshControl>
  )
}

// iOS draws the spinner behind the content, where ScreenHero's overscroll fill would cover it.
const styles = StyleSheet.create({ aboveHero: { zIndex: 1 } })
