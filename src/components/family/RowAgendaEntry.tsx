import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { addDays } from '../../domain/time/localTime'
import { useAppTheme } from '../../global/theme/theme'
import { selectFeedEvent } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { getEntryTone } from '../calendar/eventTypeStyles'
import { getDateCaption } from '../calendar/getDateCaption'
import { entryStyles } from '../calendar/RowEntry'
import { useFormatEntryDetail } from '../calendar/useFormatEntryDetail'
import { useFormatDay } from '../hooks/useFormatDay'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useMaxLineCount } from '../hooks/useMaxLineCount'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import Row from '../kit/Row'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'
import TagEventNotice from '../notices/TagEventNotice'
import TagReplyBy from '../responses/TagReplyBy'

type Props = {
  entry: CalendarEntry
  /** Set it in a CardRows, which has no padding of its own. */
  isPadded?: boolean
  showsReplyBy?: boolean
}

/** An event on Parent home. It opens the event as families see it. */
export default function RowAgendaEntry(props: Props): React.ReactElement {
  const { entry, isPadded, showsReplyBy } = props
  const { id, isCanceled, startDate, startTime, title } = entry
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const lineCount = useMaxLineCount()
  const today = useToday()
  const formatDay = useFormatDay()
  const formatEntryDetail = useFormatEntryDetail()
  const cancelReason = useAppSelector((state) => selectFeedEvent(state, id)?.cancelReason)
  const isImminent = startDate <= addDays(today, 1)
  const detail = joinDetails(
    isImminent && formatDay(startDate, startTime),
    formatEntryDetail(entry),
    entry.location,
  )

  return (
    <TouchArea
      onPress={() => navigation.navigate('EventDetail', { eventId: id, isFamilyView: true })}
      style={isPadded && styles.padded}>
      <Row gap={12}>
        <TileDate
          caption={getDateCaption(startDate, today)}
          date={startDate}
          tone={getEntryTone(entry)}
        />
        <Column flexGrow gap={2}>
          <AppText
            numberOfLines={lineCount}
            style={isCanceled && entryStyles.canceledTitle}
            variant="itemTitle">
            {preventValueBreaks(title)}
          </AppText>
          <AppText
            color={isCanceled ? 'danger' : 'textMuted'}
            numberOfLines={lineCount}
            variant="detail">
            {isCanceled
              ? joinDetails(t('calendar.canceled'), cancelReason)
              : preventValueBreaks(detail)}
          </AppText>
          <TagEventNotice eventId={id} />
          {showsReplyBy && <TagReplyBy eventId={id} />}
        </Column>
        {!hasLargeText && <ChevronRight color={colors.textMuted} size={20} />}
      </Row>
    </TouchArea>
  )
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: 14, paddingVertical: 11 } })
