import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useOpenUrl } from '../hooks/useOpenUrl'
import TouchArea from '../kit/TouchArea'
import HeroDetail from '../layout/HeroDetail'

const SEARCH_URL = Platform.OS === 'android' ? 'geo:0,0' : 'https://maps.apple.com/'

type Props = { location: string }

/** A line of a ScreenHero that searches for `location` in the phone's maps app. */
export default function LinkLocation(props: Props): React.ReactElement {
  const { location } = props
  const { t } = useTranslation()
  const openUrl = useOpenUrl()

  function openMap(): void {
    openUrl(`${SEARCH_URL}?q=${encodeURIComponent(location)}`, t('events.location.failed'))
  }

  return (
    <TouchArea
      aria-label={t('events.location.label', { location })}
      onPress={openMap}
      role="link"
      style={styles.link}>
      <HeroDetail icon={MapPin} text={location} trailingIcon={ArrowUpRight} />
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  // The touch target overlaps the adjacent lines, which are not controls.
  link: {
    justifyContent: 'center',
    marginVertical: -12,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 12,
  },
})
