import CalendarRange from 'lucide-react-native/icons/calendar-range'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { formatProgramYear } from '../../domain/dens/programYear'
import { listYearEvents, summarizeMonths } from '../../domain/packYear/yearMonths'
import type { LocalDate } from '../../domain/time/localTime'
import {
  selectCalendarEntries,
  selectIsCalendarPending,
} from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent, selectPackProfile } from '../../redux/packs/packSelectors'
import CardPrompt from '../kit/CardPrompt'
import CardRows from '../kit/CardRows'
import PullToRefresh from '../kit/PullToRefresh'
import ScreenScroll from '../layout/ScreenScroll'
import BarYear from './BarYear'
import CardYearActions from './CardYearActions'
import RowYearMonth from './RowYearMonth'

type Props = {
  /** Shown while the calendar is loading, and if the filter hides every event of the year. */
  emptyState: React.ReactElement
  entries: readonly CalendarEntry[]
  header: React.ReactElement
  onChangeYear: (year: number) => void
  onSelectMonth: (monthStart: LocalDate) => void
  year: number
}

/** The year view: each month's pack events, and its number of den meetings. */
export default function ListYearMonths(props: Props): React.ReactElement {
  const { emptyState, entries, header, onChangeYear, onSelectMonth, year } = props
  const { t } = useTranslation()
  const canPlan = !useAppSelector(selectIsParent)
  const isPending = useAppSelector(selectIsCalendarPending)
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const allEntries = useAppSelector(selectCalendarEntries)
  const months = summarizeMonths(listYearEvents(entries, year, yearStartMonth))

  function renderMonths(): React.ReactElement {
    if (months.length > 0) {
      return (
        <CardRows>
          {months.map((month) => (
            <RowYearMonth
              key={month.monthStart}
              month={month}
              onPress={() => onSelectMonth(month.monthStart)}
            />
          ))}
        </CardRows>
      )
    }
    if (isPending || listYearEvents(allEntries, year, yearStartMonth).length > 0) {
      return emptyState
    }
    return (
      <CardPrompt
        icon={CalendarRange}
        message={t(canPlan ? 'packYear.view.emptyMessage' : 'calendar.empty.parentMessage')}
        title={t('packYear.view.emptyTitle', { year: formatProgramYear(year) })}
      />
    )
  }

  return (
    <ScreenScroll contentContainerStyle={styles.content} refreshControl={<PullToRefresh />}>
      <View>
        {header}
        <BarYear canPlan={canPlan} onChangeYear={onChangeYear} year={year} />
        {renderMonths()}
      </View>
      {canPlan && !isPending && <CardYearActions year={year} />}
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({ content: { paddingTop: 4 } })
