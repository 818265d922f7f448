import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Provider } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import { RADIUS } from '../../global/theme/metrics'
import { PROVIDER_BRANDS, PROVIDER_BUTTON_HEIGHT } from '../../global/theme/providerBrands'
import { FONTS } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import TouchArea from '../kit/TouchArea'

// The label fits one line of a phone up to this text size.
const MAX_FONT_SCALE = 1.7

type Props = { isLoading: boolean; onPress: () => void; provider: Provider }

export default function ButtonProvider(props: Props): React.ReactElement {
  const { isLoading, onPress, provider } = props
  const { t } = useTranslation()
  const { AppleButton } = useServices().identity
  // Apple's button has no loading state.
  if (provider === 'apple' && AppleButton && !isLoading) {
    return <AppleButton onPress={onPress} />
  }
  const { background, border, foreground, mark } = PROVIDER_BRANDS[provider]
  return (
    <TouchArea
      aria-busy={isLoading}
      onPress={onPress}
      style={[
        layoutStyles.center,
        styles.button,
        { backgroundColor: background, borderColor: border },
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Svg aria-hidden height={22} viewBox="0 0 24 24" width={22}>
          {mark.map(({ fill, outline }) => (
            <Path d={outline} fill={fill} key={fill} />
          ))}
        </Svg>
      )}
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.label, { color: foreground }]}>
        {t(`account.continueWith.${provider}`)}
      </AppText>
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: PROVIDER_BUTTON_HEIGHT,
    paddingHorizontal: 16,
  },
  label: { flexShrink: 1, fontFamily: FONTS.medium },
})
