import { useWindowDimensions, View } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { TYPOGRAPHY } from '../../global/theme/typography'
import AppText from './AppText'
import { layoutStyles } from './layoutStyles'

type Props = { backgroundColor: ColorName; color: ColorName; minSize: number; stepNumber: number }

/** A number in a circle, which grows with the text size. */
export default function BadgeStepNumber(props: Props): React.ReactElement {
  const { backgroundColor, color, minSize, stepNumber } = props
  const { colors } = useAppTheme()
  const { fontScale } = useWindowDimensions()
  const size = Math.max(minSize, TYPOGRAPHY.itemTitle.lineHeight * fontScale)
  const circleStyle = {
    backgroundColor: colors[backgroundColor],
    borderRadius: RADIUS.pill,
    minHeight: size,
    minWidth: size,
  }
  return (
    <View style={[layoutStyles.center, circleStyle]}>
      <AppText color={color} variant="itemTitle">
        {stepNumber}
      </AppText>
    </View>
  )
}
