import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { toggleSelection } from '../forms/toggleSelection'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import RowCheckbox from '../kit/RowCheckbox'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

export type SelectionItem = { detail: string; id: string; title: string }

type Props = {
  initialIds: readonly string[]
  items: readonly SelectionItem[]
  onClose: CloseSheet<readonly string[]>
  title: string
}

/** A list of checkboxes. Its result is the ids of the checked items. */
export default function ModalSelection(props: Props): React.ReactElement {
  const { initialIds, items, onClose, title } = props
  const { t } = useTranslation()
  const [checkedIds, setCheckedIds] = useState(initialIds)
  const areAllChecked = checkedIds.length === items.length
  return (
    <ModalSheet
      action={
        <ButtonLink
          label={t(areAllChecked ? 'packYear.selectNone' : 'packYear.selectAll')}
          onPress={() => setCheckedIds(areAllChecked ? [] : items.map(({ id }) => id))}
        />
      }
      footer={<ButtonAction label={t('common.done')} onPress={() => onClose(checkedIds)} />}
      hasOwnScroll
      onDismiss={onClose}
      title={title}>
      <FlatList
        contentContainerStyle={styles.content}
        data={items}
        initialNumToRender={20}
        renderItem={({ item }) => (
          <RowCheckbox
            detail={item.detail}
            isChecked={checkedIds.includes(item.id)}
            onChange={() => setCheckedIds(toggleSelection(checkedIds, item.id))}
            title={item.title}
          />
        )}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 6 } })
