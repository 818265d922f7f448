import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import type { Event } from '../../generated/api'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import ModalSheet from '../sheets/ModalSheet'

type Props = {
  events: Event[]
  initialWithheldIds: ReadonlySet<string>
  onChange: (withheldIds: ReadonlySet<string>) => void
  onClose: () => void
}

export default function ModalUploadEvents(props: Props): React.ReactElement {
  const { events, initialWithheldIds, onChange, onClose } = props
  const { t } = useTranslation()
  const formatEventTimes = useFormatEventTimes()
  const [withheldIds, setWithheldIds] = useState(initialWithheldIds)

  function toggleEvent(eventId: string): void {
    const newIds = new Set(withheldIds)
    if (!newIds.delete(eventId)) {
      newIds.add(eventId)
    }
    setWithheldIds(newIds)
    onChange(newIds)
  }

  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={onClose} />}
      hasOwnScroll
      onDismiss={onClose}
      title={t('calendarImport.upload.title')}>
      <FlatList
        contentContainerStyle={styles.list}
        data={events}
        renderItem={({ item }) => (
          <RowCheckbox
            detail={formatEventTimes(item)}
            isChecked={!withheldIds.has(item.id)}
            onChange={() => toggleEvent(item.id)}
            title={item.title}
          />
        )}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 6 } })
