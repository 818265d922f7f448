import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { formatDateRange } from '../../components/campouts/formatDateRange'
import { useToday } from '../../components/hooks/useToday'
import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import ListGrouped from '../../components/kit/ListGrouped'
import RowItem from '../../components/kit/RowItem'
import StateMessage from '../../components/kit/StateMessage'
import TileDate from '../../components/kit/TileDate'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ModalNoMeetingDate from '../../components/packYear/ModalNoMeetingDate'
import { useShowSheet } from '../../components/sheets/useShowSheet'
import { groupBy, sortBy } from '../../domain/collections'
import { formatProgramYear, getProgramYear } from '../../domain/dens/programYear'
import { joinDetails } from '../../domain/text'
import type { NoMeetingDate } from '../../generated/api'
import { selectCalendarEntries, selectNoMeetingDates } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'

export default function NoMeetingDates(): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const currentYear = getProgramYear(useToday(), yearStartMonth)
  const entries = useAppSelector(selectCalendarEntries)
  const noMeetingDates = useAppSelector(selectNoMeetingDates)
  const datesByYear = groupBy(noMeetingDates, ({ startDate }) =>
    getProgramYear(startDate, yearStartMonth),
  )
  // Past years come last.
  const groups = sortBy([...datesByYear], ([year]) => (year < currentYear ? 1 : 0)).map(
    ([year, data]) => ({ data, key: String(year), title: formatProgramYear(year) }),
  )

  function openForm(shownRecord?: NoMeetingDate): void {
    showSheet((close) => <ModalNoMeetingDate onClose={close} shownRecord={shownRecord} />)
  }

  function renderRow(record: NoMeetingDate): React.ReactElement {
    const { endDate, label, startDate } = record
    const eventCount = entries.filter(
      (entry) => !entry.isCanceled && entry.startDate <= endDate && startDate <= entry.lastDate,
    ).length
    return (
      <RowItem
        detail={joinDetails(
          formatDateRange(startDate, endDate),
          eventCount > 0 && t('packYear.noMeetingDates.eventCount', { count: eventCount }),
        )}
        leading={<TileDate date={startDate} tone={eventCount > 0 ? 'warning' : 'neutral'} />}
        onPress={() => openForm(record)}
        title={label}
      />
    )
  }

  const hint = t('packYear.noMeetingDates.hint')
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          icon={Plus}
          label={t('packYear.noMeetingDates.add')}
          onPress={() => openForm()}
        />
      }
      title={t('packYear.noMeetingDates.title')}>
      <ListGrouped
        ListEmptyComponent={
          <StateMessage
            icon={CalendarOff}
            message={hint}
            title={t('packYear.noMeetingDates.emptyTitle')}
          />
        }
        ListHeaderComponent={
          groups.length > 0 ? (
            <AppText color="textMuted" variant="detail">
              {hint}
            </AppText>
          ) : undefined
        }
        groups={groups}
        renderRow={renderRow}
      />
    </ScreenLayout>
  )
}
