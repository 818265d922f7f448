import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { isSheetOpen, type ResolvedSheet } from '../../domain/responses/sheets'
import { formatStandaloneDate } from '../../domain/time/formatting'
import RowEntry from '../calendar/RowEntry'
import { useLocalNow } from '../hooks/useLocalNow'
import ListGrouped from '../kit/ListGrouped'
import PullToRefresh from '../kit/PullToRefresh'
import StateMessage from '../kit/StateMessage'

type Props<Sheet> = {
  emptyAction?: React.ReactNode
  emptyMessage: string
  events: readonly CalendarEntry[]
  renderRow: (sheet: Sheet) => React.ReactElement
  sheetsByEventId: ReadonlyMap<string, Sheet[]>
}

type ListRow<Sheet> = { event: CalendarEntry; key: string; sheet?: Sheet }

/** The open sheets, each group below the row of its event. */
export default function ListSignups<Sheet extends ResolvedSheet>(
  props: Props<Sheet>,
): React.ReactElement {
  const { emptyAction, emptyMessage, events, renderRow, sheetsByEventId } = props
  const { t } = useTranslation()
  const now = useLocalNow()
  const groups = events.flatMap((event) => {
    const sheets = (sheetsByEventId.get(event.id) ?? []).filter((sheet) =>
      isSheetOpen(sheet, event, now),
    )
    const data: ListRow<Sheet>[] = [
      { event, key: event.id },
      ...sheets.map((sheet) => ({ event, key: sheet.id, sheet })),
    ]
    return sheets.length > 0
      ? { data, key: event.id, title: formatStandaloneDate(event.startDate, 'long') }
      : []
  })
  const emptyState = (
    <StateMessage
      icon={HandHelping}
      message={emptyMessage}
      title={t('responses.signups.emptyTitle')}
      tone="orange">
      {emptyAction}
    </StateMessage>
  )
  return (
    <ListGrouped
      ListEmptyComponent={emptyState}
      groups={groups}
      refreshControl={<PullToRefresh />}
      renderRow={({ event, sheet }) => (sheet ? renderRow(sheet) : <RowEntry entry={event} />)}
    />
  )
}
