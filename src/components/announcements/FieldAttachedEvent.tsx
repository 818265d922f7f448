import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { getEntryTone } from '../calendar/eventTypeStyles'
import { useFormatEntryDetail } from '../calendar/useFormatEntryDetail'
import { useUpcomingEvents } from '../calendar/useUpcomingEvents'
import ModalSearchList from '../forms/ModalSearchList'
import ButtonIcon from '../kit/ButtonIcon'
import RowItem from '../kit/RowItem'
import TileDate from '../kit/TileDate'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'

type Props = {
  onChange: (entry: CalendarEntry | undefined) => void
  value: CalendarEntry | undefined
}

export default function FieldAttachedEvent(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const formatEntryDetail = useFormatEntryDetail()
  const entries = useUpcomingEvents()

  function getRowProps(entry: CalendarEntry): React.ComponentProps<typeof RowItem> {
    return {
      detail: joinDetails(
        formatStandaloneDate(entry.startDate, 'longWeekday'),
        formatEntryDetail(entry),
      ),
      leading: <TileDate caption="shortMonth" date={entry.startDate} tone={getEntryTone(entry)} />,
      title: entry.title,
    }
  }

  async function chooseEvent(): Promise<void> {
    const entry = await showSheet<CalendarEntry>((close) => (
      <ModalSearchList
        getSearchText={({ title }) => title}
        items={entries}
        onDismiss={close}
        renderRow={(item) => (
          <RowItem {...getRowProps(item)} onPress={() => close(item)} trailing={null} />
        )}
        title={t('announcements.editor.event.add')}
      />
    ))
    onChange(entry)
  }

  return value ? (
    <RowItem
      {...getRowProps(value)}
      trailing={
        <ButtonIcon
          color="textMuted"
          icon={X}
          label={t('announcements.editor.event.remove')}
          onPress={() => onChange(undefined)}
        />
      }
    />
  ) : (
    <RowItem
      detail={t(
        entries.length > 0
          ? 'announcements.editor.event.detail'
          : 'announcements.editor.event.none',
      )}
      isDisabled={entries.length === 0}
      leading={<TileIcon icon={CalendarPlus} tone="orange" />}
      onPress={chooseEvent}
      title={t('announcements.editor.event.add')}
    />
  )
}
