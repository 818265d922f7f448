import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { useAppTheme } from '../../global/theme/theme'
import TextPair from './TextPair'
import TouchArea from './TouchArea'

type Props = {
  detail?: string
  isDisabled?: boolean
  leading?: React.ReactNode
  onPress?: () => void
  showsFullText?: boolean
  title: string
  titleColor?: ColorName
  /** Replaces the chevron of a pressable row. It must not be a control if the row is pressable. */
  trailing?: React.ReactNode
}

export default function RowItem(props: Props): React.ReactElement {
  const { detail, isDisabled, leading, onPress, title, titleColor, trailing } = props
  const { colors } = useAppTheme()
  const content = (
    <>
      {leading}
      <TextPair
        detail={detail}
        showsFullText={props.showsFullText}
        title={title}
        titleColor={isDisabled ? 'textMuted' : titleColor}
        trailing={trailing}
      />
      {trailing === undefined && onPress && <ChevronRight color={colors.textMuted} size={20} />}
    </>
  )
  return onPress ? (
    <TouchArea disabled={isDisabled} onPress={() => onPress()} style={rowStyles.row}>
      {content}
    </TouchArea>
  ) : (
    <View style={rowStyles.row}>{content}</View>
  )
}

export const rowStyles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
})
