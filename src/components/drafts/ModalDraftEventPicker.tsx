import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails, matchesQuery } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { getEntryTone } from '../calendar/eventTypeStyles'
import { useFormatDens } from '../dens/useFormatDens'
import InputSearch from '../forms/InputSearch'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import RowItem from '../kit/RowItem'
import TileDate from '../kit/TileDate'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

const MIN_SEARCHABLE_COUNT = 8

/** `entry` is undefined if the user chose no event. */
export type EntrySelection = { entry: CalendarEntry | undefined }

type Props = {
  entries: readonly CalendarEntry[]
  onClose: CloseSheet<EntrySelection>
  selectedId: string | undefined
}

export default function ModalDraftEventPicker(props: Props): React.ReactElement {
  const { entries, onClose, selectedId } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const { colors } = useAppTheme()
  const { formatTime } = useClockFormat()
  const [query, setQuery] = useState('')
  return (
    <ModalSheet
      footer={
        <ButtonAction
          label={t('drafts.picker.none')}
          onPress={() => onClose({ entry: undefined })}
          variant="tonal"
        />
      }
      hasOwnScroll
      onDismiss={onClose}
      title={t('drafts.picker.title')}>
      {entries.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <InputSearch onChange={setQuery} value={query} />
        </View>
      )}
      <FlatList
        ListEmptyComponent={
          <AppText align="center" color="textMuted" style={styles.emptyText}>
            {t('common.noResults.message', { query: query.trim() })}
          </AppText>
        }
        contentContainerStyle={styles.list}
        data={query ? entries.filter(({ title }) => matchesQuery(title, query)) : entries}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: entry }) => (
          <RowItem
            detail={joinDetails(
              entry.isCanceled && t('calendar.canceled'),
              formatStandaloneDate(entry.startDate, 'longWeekday'),
              entry.isAllDay ? t('calendar.allDay') : formatTime(entry.startTime),
              formatDens(entry.denIds, entry.startDate),
            )}
            leading={
              <TileDate caption="shortMonth" date={entry.startDate} tone={getEntryTone(entry)} />
            }
            onPress={() => onClose({ entry })}
            title={entry.title}
            trailing={entry.id === selectedId && <Check color={colors.primary} size={20} />}
          />
        )}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  emptyText: { padding: SCREEN_GUTTER },
  list: { paddingHorizontal: 6 },
  search: { paddingBottom: 8, paddingHorizontal: SCREEN_GUTTER },
})
