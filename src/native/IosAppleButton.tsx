import { AppleButton } from '@invertase/react-native-apple-authentication'
import { StyleSheet } from 'react-native'

import { RADIUS } from '../global/theme/metrics'
import { PROVIDER_BUTTON_HEIGHT } from '../global/theme/providerBrands'
import { useAppTheme } from '../global/theme/theme'

type Props = { onPress: () => void }

export default function IosAppleButton(props: Props): React.ReactElement {
  const { isDark } = useAppTheme()
  return (
    <AppleButton
      buttonStyle={isDark ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={RADIUS.control}
      onPress={props.onPress}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({ button: { height: PROVIDER_BUTTON_HEIGHT } })
