import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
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

export default function ListSignups<Sheet>(props: Props<Sheet>): React.ReactElement {
  const { emptyAction, emptyMessage, events, renderRow, sheetsByEventId } = props
  const { t } = useTranslation()
  const groups = events.map(({ id, startDate, title }) => ({
    data: sheetsByEventId.get(id) ?? [],
    key: id,
    title: joinDetails(formatDate(startDate), title),
  }))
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
