import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'

type Props = { actions?: React.ReactNode; leading: 'back' | 'close' | 'none'; title?: string }

export default function ScreenBar(props: Props): React.ReactElement {
  const { actions, leading, title } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <Row gap={0} style={styles.bar}>
        <Row style={[styles.side, styles.leading]}>
          {leading !== 'none' && (
            <ButtonIcon
              icon={leading === 'back' ? ChevronLeft : X}
              label={t(`common.${leading}`)}
              onPress={navigation.goBack}
            />
          )}
        </Row>
        {title !== undefined && (
          <AppText
            color="onHeader"
            numberOfLines={1}
            role="heading"
            style={[layoutStyles.shrink, styles.title]}
            variant="title">
            {title}
          </AppText>
        )}
        <Row gap={0} style={[styles.side, styles.actions]}>
          {actions}
        </Row>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  bar: { minHeight: 56, paddingHorizontal: 10 },
  // Equal sides center the title. A long title takes the leading side's spare width first.
  leading: { flexShrink: 100, minWidth: MIN_TOUCH_TARGET },
  side: { flexBasis: 2 * MIN_TOUCH_TARGET, flexGrow: 1 },
  title: { fontSize: 17 },
})
