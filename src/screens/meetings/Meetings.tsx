import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/history'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import InputSearch from '../../components/forms/InputSearch'
import { useToday } from '../../components/hooks/useToday'
import ButtonFloating from '../../components/kit/ButtonFloating'
import ButtonIcon from '../../components/kit/ButtonIcon'
import Column from '../../components/kit/Column'
import Segments from '../../components/kit/Segments'
import StateMessage from '../../components/kit/StateMessage'
import StateNoResults from '../../components/kit/StateNoResults'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListMeetings from '../../components/meetings/ListMeetings'
import ListTemplates from '../../components/meetings/ListTemplates'
import StateNoMeetings from '../../components/meetings/StateNoMeetings'
import { useMeetingDenFilter } from '../../components/meetings/useMeetingDenFilter'
import { isUpcomingMeeting } from '../../domain/meetings/meeting'
import { matchesQuery } from '../../domain/text'
import { selectUnplannedEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'

const TABS = ['upcoming', 'past', 'templates'] as const

export default function Meetings(): React.ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const navigation = useNavigation()
  const unplannedEntries = useAppSelector((state) => selectUnplannedEntries(state, today))
  const allMeetings = useAppSelector(selectMeetings)
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming')
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null)

  const { chipRow, filteredEntries, filteredMeetings } = useMeetingDenFilter(
    allMeetings.filter((meeting) => isUpcomingMeeting(meeting, today) === (tab === 'upcoming')),
    tab === 'upcoming' ? unplannedEntries : [],
  )
  const isMatch = ({ title }: { title: string }): boolean => !query || matchesQuery(title, query)
  const meetings = filteredMeetings.filter(isMatch)
  const entries = filteredEntries.filter(isMatch)
  const header = (
    <Column gap={8}>
      {query !== null && <InputSearch autoFocus onChange={setQuery} value={query} />}
      {tab !== 'templates' && chipRow}
    </Column>
  )

  function renderEmptyState(): React.ReactElement {
    if (query) {
      return <StateNoResults query={query} />
    }
    return tab === 'past' ? (
      <StateMessage
        icon={History}
        message={t('meetings.empty.pastMessage')}
        title={t('meetings.empty.pastTitle')}
      />
    ) : (
      <StateNoMeetings />
    )
  }

  return (
    <ScreenLayout
      actions={
        query === null ? (
          <ButtonIcon icon={Search} label={t('meetings.search')} onPress={() => setQuery('')} />
        ) : (
          <ButtonIcon icon={X} label={t('common.closeSearch')} onPress={() => setQuery(null)} />
        )
      }
      segments={
        <Segments
          onChange={setTab}
          options={TABS.map((value) => ({ label: t(`meetings.tabs.${value}`), value }))}
          value={tab}
        />
      }
      title={t('common.tabs.meetings')}>
      {tab === 'templates' ? (
        <ListTemplates header={header} query={query ?? ''} />
      ) : (
        <ListMeetings
          emptyState={renderEmptyState()}
          header={header}
          meetings={tab === 'past' ? meetings.reverse() : meetings}
          unplannedEntries={entries}
        />
      )}
      {tab !== 'templates' && meetings.length + entries.length > 0 && (
        <ButtonFloating
          icon={Plus}
          label={t('common.new')}
          onPress={() => navigation.navigate('MeetingCreate')}
        />
      )}
    </ScreenLayout>
  )
}
