import Check from 'lucide-react-native/icons/check'
import { FlatList, StyleSheet } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { rowStyles } from '../kit/RowItem'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import ModalSheet from '../sheets/ModalSheet'

export type ColumnOption = {
  detail?: string
  isSelected: boolean
  label: string
  onPress: () => void
}

type Props = { onClose: () => void; options: ColumnOption[]; title: string }

export default function ModalColumns(props: Props): React.ReactElement {
  const { onClose, options, title } = props
  const { colors } = useAppTheme()
  return (
    <ModalSheet hasOwnScroll onDismiss={onClose} title={title}>
      <FlatList
        data={options}
        renderItem={({ item }) => (
          <TouchArea
            aria-checked={item.isSelected}
            onPress={() => {
              onClose()
              item.onPress()
            }}
            role="radio"
            style={[rowStyles.row, styles.row]}>
            <TextPair detail={item.detail} title={item.label} />
            {item.isSelected && <Check color={colors.primary} size={20} />}
          </TouchArea>
        )}
        style={styles.list}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: { paddingHorizontal: SCREEN_GUTTER },
})
