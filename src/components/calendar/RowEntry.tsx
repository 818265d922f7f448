import { useNavigation } from '@react-navigation/native'
import isEqual from 'fast-deep-equal'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'
import TagEventNotice from '../notices/TagEventNotice'
import TagUnsent from '../sync/TagUnsent'
import { getEntryTone } from './eventTypeStyles'
import { useFormatEntryDetail } from './useFormatEntryDetail'

// Below this window width, at 100% text size, the tag moves under the text.
const MIN_WIDTH_FOR_TRAILING_TAG = 360

type Props = {
  dateCaption?: 'shortMonth' | 'weekday'
  entry: CalendarEntry
  /** Ends the detail line. Defaults to the location. */
  summary?: string
}

/** Props are compared by value, because each new feed replaces all of a parent's entries. */
export default memo(function RowEntry(props: Props): React.ReactElement {
  const { dateCaption, entry, summary = entry.location } = props
  const { id, isCanceled, startDate, type } = entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatEntryDetail = useFormatEntryDetail()
  const { fontScale, width } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_TAG
  const lineCount = Math.ceil(2 * fontScale)
  const tone = getEntryTone(entry)
  const tag = (
    <Tag
      label={t(isCanceled ? 'calendar.canceled' : `calendar.eventTypes.${type}`)}
      tone={isCanceled ? 'danger' : tone}
    />
  )
  const detail = joinDetails(formatEntryDetail(entry), summary)

  function openEntry(): void {
    if (type === 'meeting') {
      navigation.navigate('MeetingEditor', { meetingId: id })
    } else {
      navigation.navigate('EventDetail', { eventId: id })
    }
  }

  return (
    <TouchArea onPress={openEntry} style={rowStyles.row}>
      <TileDate caption={dateCaption} date={startDate} tone={tone} />
      <Column flexGrow gap={2}>
        <AppText
          numberOfLines={lineCount}
          style={isCanceled && entryStyles.canceledTitle}
          variant="itemTitle">
          {preventValueBreaks(entry.title)}
        </AppText>
        <AppText color="textMuted" numberOfLines={lineCount} variant="detail">
          {detail}
        </AppText>
        {isNarrow && <Row>{tag}</Row>}
        <TagEventNotice eventId={id} />
        <TagUnsent recordIds={[id]} />
      </Column>
      {!isNarrow && tag}
    </TouchArea>
  )
}, isEqual)

export const entryStyles = StyleSheet.create({
  canceledTitle: { textDecorationLine: 'line-through' },
})
