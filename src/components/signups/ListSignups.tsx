import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { isSheetOpen, type ResolvedSheet } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import { formatStandaloneDate } from '../../domain/time/formatting'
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

/** The open sheets, grouped by event. */
export default function ListSignups<Sheet extends ResolvedSheet>(
  props: Props<Sheet>,
): React.ReactElement {
  const { emptyAction, emptyMessage, events, renderRow, sheetsByEventId } = props
  const { t } = useTranslation()
  const now = useLocalNow()
  const groups = events.flatMap((event) => {
    const { id, startDate, title } = event
    const data = (sheetsByEventId.get(id) ?? []).filter((sheet) => isSheetOpen(sheet, event, now))
    return data.length > 0
      ? { data, key: id, title: joinDetails(formatStandaloneDate(startDate), title) }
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
      renderRow={renderRow}
    />
  )
}
