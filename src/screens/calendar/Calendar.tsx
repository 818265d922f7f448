import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import ListFilter from 'lucide-react-native/icons/list-filter'
import Plus from 'lucide-react-native/icons/plus'
import Printer from 'lucide-react-native/icons/printer'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import BarCalendarFilter from '../../components/calendar/BarCalendarFilter'
import ListMonthAgenda from '../../components/calendar/ListMonthAgenda'
import ListSchedule from '../../components/calendar/ListSchedule'
import StateNoEvents from '../../components/calendar/StateNoEvents'
import { useCalendarFilter } from '../../components/calendar/useCalendarFilter'
import { useShowSubscription } from '../../components/calendar/useShowSubscription'
import { useToday } from '../../components/hooks/useToday'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListYearMonths from '../../components/packYear/ListYearMonths'
import { filterEntries } from '../../domain/calendar/calendarEntries'
import { getProgramYear, getProgramYearStart } from '../../domain/dens/programYear'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

const VIEWS = ['month', 'list', 'year'] as const

/** `year` is the program year of the year view. It defaults to the current one. */
type Params = { view?: (typeof VIEWS)[number]; year?: number }

export default function Calendar(props: StaticScreenProps<Params | undefined>): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const showSubscription = useShowSubscription()
  const isParent = useAppSelector(selectIsParent)
  const isOffline = useAppSelector(selectIsOffline)
  const allEntries = useAppSelector(selectCalendarEntries)
  const { yearStartMonth } = useAppSelector(selectPackProfile)
  const { chooseFilter, clearFilter, filter } = useCalendarFilter()
  // Null while today is selected, so that the selection advances at midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null)
  const { view = 'month', year = getProgramYear(today, yearStartMonth) } = props.route.params ?? {}

  const selectedDate = (view === 'month' && chosenDate) || today
  const listProps = {
    emptyState: (
      <StateNoEvents
        isCompact={view !== 'list'}
        isFiltered={allEntries.some(({ lastDate }) => view === 'year' || lastDate >= today)}
        onClearFilter={clearFilter}
      />
    ),
    entries: filterEntries(allEntries, filter),
    header: (
      <BarCalendarFilter
        date={view === 'year' ? getProgramYearStart(year, yearStartMonth) : selectedDate}
        filter={filter}
        onClear={clearFilter}
      />
    ),
  }

  function setParams(params: Params): void {
    navigation.dispatch(CommonActions.setParams(params))
  }

  function showMonth(monthStart: LocalDate): void {
    setChosenDate(monthStart === getMonthStart(today) ? null : monthStart)
    setParams({ view: 'month' })
  }

  function openPrintPreview(): void {
    const denId = filter.denIds.length === 1 ? filter.denIds[0] : undefined
    navigation.navigate('YearPreview', { denId, year })
  }

  const actions = (
    <>
      {!isParent && view !== 'year' && (
        <ButtonIcon
          icon={CalendarSync}
          label={t('calendar.import')}
          onPress={() => navigation.navigate('CalendarImport')}
        />
      )}
      {view === 'year' ? (
        <ButtonIcon icon={Printer} label={t('packYear.print.action')} onPress={openPrintPreview} />
      ) : (
        <ButtonIcon icon={ListFilter} label={t('calendar.filter.title')} onPress={chooseFilter} />
      )}
      {isParent ? (
        <ButtonIcon
          icon={CalendarPlus}
          isDisabled={isOffline}
          label={t('calendar.subscription.title')}
          onPress={showSubscription}
        />
      ) : (
        <ButtonIcon
          icon={Plus}
          label={t('calendar.editor.newTitle')}
          onPress={() => navigation.navigate('EventEditor', { date: selectedDate })}
        />
      )}
    </>
  )

  return (
    <ScreenLayout
      actions={actions}
      segments={
        <Segments
          onChange={(value) => setParams({ view: value })}
          options={VIEWS.map((value) => ({ label: t(`calendar.views.${value}`), value }))}
          value={view}
        />
      }
      title={t('common.tabs.calendar')}>
      {view === 'month' && (
        <ListMonthAgenda
          {...listProps}
          onSelectDate={(date) => setChosenDate(date === today ? null : date)}
          selectedDate={selectedDate}
        />
      )}
      {view === 'list' && <ListSchedule {...listProps} />}
      {view === 'year' && (
        <ListYearMonths
          {...listProps}
          onChangeYear={(value) => setParams({ year: value })}
          onSelectMonth={showMonth}
          year={year}
        />
      )}
    </ScreenLayout>
  )
}
