import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import Row from '../kit/Row'

const BAR_PADDING = 10
const MAX_TITLE_FONT_SCALE = 1.3

type Props = { actions?: React.ReactNode; leading: 'back' | 'close' | 'none'; title?: string }

export default function ScreenBar(props: Props): React.ReactElement {
  const { actions, leading, title } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const [actionsWidth, setActionsWidth] = useState(0)
  // Equal sides center the title. A long title takes the leading side's remaining width.
  const sideWidth = Math.max(actionsWidth, MIN_TOUCH_TARGET)
  const maxTitleWidth = width - 2 * BAR_PADDING - MIN_TOUCH_TARGET - sideWidth
  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <Row gap={0} style={styles.bar}>
        <Row style={[styles.leading, { flexBasis: sideWidth }]}>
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
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            numberOfLines={1}
            role="heading"
            style={[styles.title, { maxWidth: maxTitleWidth }]}
            variant="title">
            {title}
          </AppText>
        )}
        <Row style={[styles.trailing, { flexBasis: sideWidth }]}>
          <Row gap={0} onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
            {actions}
          </Row>
        </Row>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: BAR_PADDING },
  leading: { flexGrow: 1, flexShrink: 1 },
  title: { flexShrink: 0, fontSize: 17 },
  trailing: { flexGrow: 1, justifyContent: 'flex-end' },
})
