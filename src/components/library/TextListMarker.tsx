import { type TextVariant, TYPOGRAPHY } from '../../global/theme/typography'
import AppText from '../kit/AppText'
import BadgeStepNumber from '../kit/BadgeStepNumber'

/** `variant` is that of the item's text, whose first line the marker aligns with. */
type Props = { label: string; variant: TextVariant }

/** A step's number in a circle, or a bullet. */
export default function TextListMarker(props: Props): React.ReactElement {
  const { label, variant } = props
  const stepNumber = parseInt(label, 10)
  if (Number.isNaN(stepNumber)) {
    return (
      <AppText color="primary" variant={variant}>
        {label}
      </AppText>
    )
  }
  return (
    <BadgeStepNumber
      backgroundColor="successTint"
      color="success"
      minSize={TYPOGRAPHY[variant].lineHeight + 2}
      stepNumber={stepNumber}
    />
  )
}
