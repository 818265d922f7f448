import { StyleSheet, View } from 'react-native'

import { RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { type TextVariant, TYPOGRAPHY } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'

/** `variant` is that of the item's text, whose first line the marker aligns with. */
type Props = { label: string; variant: TextVariant }

/** A step's number in a circle, or a bullet. */
export default function TextListMarker(props: Props): React.ReactElement {
  const { label, variant } = props
  const { colors } = useAppTheme()
  const stepNumber = parseInt(label, 10)
  if (Number.isNaN(stepNumber)) {
    return (
      <AppText color="primary" variant={variant}>
        {label}
      </AppText>
    )
  }
  const size = TYPOGRAPHY[variant].lineHeight + 2
  const circleStyle = { backgroundColor: colors.successTint, minHeight: size, minWidth: size }
  return (
    <View style={[layoutStyles.center, styles.circle, circleStyle]}>
      <AppText color="success" variant="itemTitle">
        {stepNumber}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({ circle: { borderRadius: RADIUS.pill, paddingHorizontal: 4 } })
