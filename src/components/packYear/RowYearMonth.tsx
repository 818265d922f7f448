import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useTranslation } from 'react-i18next'
import { PixelRatio, StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import type { YearMonth } from '../../domain/packYear/yearMonths'
import { formatDate, formatStandaloneDate } from '../../domain/time/formatting'
import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { ENTRY_TYPE_STYLES, getEntryTone } from '../calendar/eventTypeStyles'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TouchArea from '../kit/TouchArea'

const MAX_TAG_COUNT = 6
const MONTH_WIDTH = 36

type Props = { month: YearMonth; onPress: () => void }

export default function RowYearMonth(props: Props): React.ReactElement {
  const { denMeetingCount, monthStart, packEvents } = props.month
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const hiddenCount = packEvents.length - MAX_TAG_COUNT

  /** The row names the month, so "May Pack Night" is shortened to "Pack Night". */
  function formatEvent(event: CalendarEntry): string {
    const { isCanceled, startDate } = event
    const day = formatDate(startDate, 'day')
    const monthText = t('calendar.month.inTitle', { month: formatDate(startDate, 'month') })
    const monthPattern = new RegExp(`^${monthText} | ${monthText}$`)
    const title = event.type === 'pack_night' ? event.title.replace(monthPattern, '') : event.title
    return t(isCanceled ? 'packYear.view.canceledEvent' : 'packYear.view.event', { day, title })
  }

  const tags = (
    <Row flexWrap gap={4} style={hasLargeText ? styles.largeTextTags : layoutStyles.grow}>
      {packEvents.slice(0, MAX_TAG_COUNT).map((event) => (
        <Tag
          icon={event.isCanceled ? CalendarX : ENTRY_TYPE_STYLES[event.type].icon}
          key={event.id}
          label={formatEvent(event)}
          tone={getEntryTone(event)}
        />
      ))}
      {hiddenCount > 0 && <Tag label={t('packYear.moreCount', { count: hiddenCount })} />}
    </Row>
  )
  return (
    <TouchArea onPress={props.onPress} style={[styles.row, hasLargeText && styles.largeTextRow]}>
      <AppText
        style={[styles.month, { width: MONTH_WIDTH * PixelRatio.getFontScale() }]}
        variant="itemTitle">
        {formatStandaloneDate(monthStart, 'shortMonth')}
      </AppText>
      {!hasLargeText && tags}
      {denMeetingCount > 0 && (
        <AppText
          aria-label={t('packYear.view.denMeetingCount', { count: denMeetingCount })}
          color="textMuted"
          style={styles.count}
          variant="label">
          {t('packYear.view.shortDenMeetingCount', { count: denMeetingCount })}
        </AppText>
      )}
      {hasLargeText && tags}
    </TouchArea>
  )
}

const styles = StyleSheet.create({
  count: { paddingTop: 4 },
  largeTextRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  largeTextTags: { width: '100%' },
  month: { paddingTop: 2 },
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
})
