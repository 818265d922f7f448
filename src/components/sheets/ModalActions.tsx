import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import ModalSheet from './ModalSheet'

export type SheetAction = {
  detail?: string
  icon: LucideIcon
  isDisabled?: boolean
  label: string
  onPress: () => void
  tone?: Tone
}

type Props = { actions: SheetAction[]; onClose: () => void; title: string }

export default function ModalActions(props: Props): React.ReactElement {
  const { actions, onClose, title } = props
  return (
    <ModalSheet onDismiss={onClose} title={title}>
      <View style={sheetStyles.rows}>
        {actions.map(({ detail, icon, isDisabled, label, onPress, tone }, index) => (
          <RowItem
            detail={detail}
            isDisabled={isDisabled}
            key={index}
            leading={<TileIcon icon={icon} tone={isDisabled ? 'neutral' : tone} />}
            onPress={() => {
              onClose()
              onPress()
            }}
            title={label}
            titleColor={tone === 'danger' ? 'danger' : 'text'}
            trailing={null}
          />
        ))}
      </View>
    </ModalSheet>
  )
}

export const sheetStyles = StyleSheet.create({
  /** Aligns the content of RowItem and RowCheckbox with the sheet's gutter. */
  rows: { marginHorizontal: -14 },
})
