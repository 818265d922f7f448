import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import Plus from 'lucide-react-native/icons/plus'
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
import { filterEntries } from '../../domain/calendar/calendarEntries'
import type { LocalDate } from '../../domain/time/localTime'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'

const VIEWS = ['month', 'list'] as const

export default function Calendar(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const showSubscription = useShowSubscription()
  const isParent = useAppSelector(selectIsParent)
  const isOffline = useAppSelector(selectIsOffline)
  const allEntries = useAppSelector(selectCalendarEntries)
  const [filter, setFilter] = useCalendarFilter()
  const [view, setView] = useState<(typeof VIEWS)[number]>('month')
  // Null while today is selected, so that the selection advances at midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null)

  const selectedDate = (view === 'month' && chosenDate) || today
  const entries = filterEntries(allEntries, filter)
  const listProps = {
    emptyState: (
      <StateNoEvents
        isCompact={view === 'month'}
        isFiltered={allEntries.some(({ lastDate }) => lastDate >= today)}
        onClearFilter={() => setFilter({ denIds: [], types: [] })}
      />
    ),
    entries,
    header: <BarCalendarFilter entries={allEntries} filter={filter} onChange={setFilter} />,
  }

  const parentActions = (
    <ButtonIcon
      icon={CalendarPlus}
      isDisabled={isOffline}
      label={t('calendar.subscription.title')}
      onPress={showSubscription}
    />
  )
  const leaderActions = (
    <>
      <ButtonIcon
        icon={CalendarSync}
        label={t('calendar.import')}
        onPress={() => navigation.navigate('CalendarImport')}
      />
      <ButtonIcon
        icon={Plus}
        label={t('calendar.editor.newTitle')}
        onPress={() => navigation.navigate('EventEditor', { date: selectedDate })}
      />
    </>
  )

  return (
    <ScreenLayout
      actions={isParent ? parentActions : leaderActions}
      segments={
        <Segments
          onChange={setView}
          options={VIEWS.map((value) => ({ label: t(`calendar.views.${value}`), value }))}
          value={view}
        />
      }
      title={t('common.tabs.calendar')}>
      {view === 'month' ? (
        <ListMonthAgenda
          {...listProps}
          onSelectDate={(date) => setChosenDate(date === today ? null : date)}
          selectedDate={selectedDate}
        />
      ) : (
        <ListSchedule {...listProps} />
      )}
    </ScreenLayout>
  )
}
