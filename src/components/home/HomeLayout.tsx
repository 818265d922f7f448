import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ILLUSTRATION_COLORS } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import ImageCampsite, { CAMPSITE_ASPECT_RATIO } from '../brand/ImageCampsite'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import PullToRefresh from '../kit/PullToRefresh'
import Row from '../kit/Row'
import ScreenHero from '../layout/ScreenHero'
import ScreenScroll from '../layout/ScreenScroll'
import { formatPackName } from '../packs/formatPackName'
import TilePack from '../packs/TilePack'

type Props = {
  /** ButtonIcons beside the greeting. */
  actions?: React.ReactNode
  /** Straddles the illustration's lower edge. */
  card?: React.ReactNode
  children: React.ReactNode
  /** Set it inside a ScreenLayout, whose bar already covers the status bar. */
  isBelowScreenBar?: boolean
}

/** The illustrated header and scrolling content of both Home screens. */
export default function HomeLayout(props: Props): React.ReactElement {
  const { actions, card, children, isBelowScreenBar } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()
  const hasLargeText = useHasLargeText()
  const isNarrowScreen = useIsNarrowScreen()
  const profile = useAppSelector(selectPackProfile)
  const logoPath = useAppSelector((state) => selectActiveMembership(state)?.pack.logoPath)
  const firstName = useAppSelector((state) => selectUser(state)?.displayName.split(' ')[0])
  const illustration = (
    <View style={styles.illustration}>
      <ImageCampsite />
    </View>
  )
  const packName = (
    <AppText color="onHeaderMuted" numberOfLines={2} variant="detail">
      {formatPackName(profile) || t('common.appName')}
    </AppText>
  )
  return (
    <View style={layoutStyles.grow}>
      {!isBelowScreenBar && <View style={{ backgroundColor: colors.header, height: insets.top }} />}
      <ScreenScroll contentContainerStyle={styles.content} refreshControl={<PullToRefresh />}>
        <ScreenHero backdrop={illustration} card={card} edgeColor={ILLUSTRATION_COLORS.ground}>
          <View style={styles.header}>
            {hasLargeText && packName}
            <Row gap={0} style={styles.greeting}>
              {logoPath && !isNarrowScreen ? (
                <View style={styles.logo}>
                  <TilePack logoPath={logoPath} size={44} />
                </View>
              ) : null}
              <Column flexGrow gap={0}>
                {!hasLargeText && packName}
                <AppText
                  adjustsFontSizeToFit
                  color="onHeader"
                  numberOfLines={1}
                  role="heading"
                  variant="display">
                  {firstName
                    ? t('home.greeting', { name: firstName })
                    : t('home.anonymousGreeting')}
                </AppText>
              </Column>
              {actions}
            </Row>
          </View>
        </ScreenHero>
        {children}
      </ScreenScroll>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  greeting: { marginRight: -10 },
  header: { paddingBottom: 62, paddingTop: 18 },
  illustration: {
    aspectRatio: CAMPSITE_ASPECT_RATIO,
    bottom: 0,
    position: 'absolute',
    width: '100%',
  },
  logo: { marginRight: 10 },
})
