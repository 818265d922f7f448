import { FlatList, StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { ENTRY_TYPE_STYLES } from '../calendar/eventTypeStyles'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = {
  entries: readonly CalendarEntry[]
  header?: React.ReactElement
  /** Receives the id of the chosen entry. */
  onClose: CloseSheet<string>
  title: string
}

export default function ModalEntryPicker(props: Props): React.ReactElement {
  const { entries, header, onClose, title } = props
  return (
    <ModalSheet hasOwnScroll onDismiss={onClose} title={title}>
      <FlatList
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        data={entries}
        renderItem={({ item: entry }) => (
          <RowItem
            detail={joinDetails(formatStandaloneDate(entry.startDate, 'full'), entry.location)}
            leading={<TileIcon {...ENTRY_TYPE_STYLES[entry.type]} />}
            onPress={() => onClose(entry.id)}
            title={entry.title}
          />
        )}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 6 } })
