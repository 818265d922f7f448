import Star from 'lucide-react-native/icons/star'

import { useAppTheme } from '../../global/theme/theme'

type Props = { isFilled?: boolean; size: number }

export default function IconStar(props: Props): React.ReactElement {
  const { isFilled = true, size } = props
  const { colors } = useAppTheme()
  return (
    <Star
      color={isFilled ? colors.warning : colors.outline}
      fill={isFilled ? colors.accent : 'none'}
      size={size}
      strokeWidth={1.75}
    />
  )
}
