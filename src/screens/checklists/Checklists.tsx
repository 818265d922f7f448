import CalendarIcon from 'lucide-react-native/icons/calendar'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { getEntryTone } from '../../components/calendar/eventTypeStyles'
import { useUpcomingEvents } from '../../components/calendar/useUpcomingEvents'
import RowChecklist from '../../components/checklists/RowChecklist'
import { useNewChecklist } from '../../components/checklists/useNewChecklist'
import ModalSearchList from '../../components/forms/ModalSearchList'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import ButtonAction from '../../components/kit/ButtonAction'
import ListGrouped from '../../components/kit/ListGrouped'
import PullToRefresh from '../../components/kit/PullToRefresh'
import RowItem from '../../components/kit/RowItem'
import StateMessage from '../../components/kit/StateMessage'
import TileDate from '../../components/kit/TileDate'
import TileIcon from '../../components/kit/TileIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import { useShowActions } from '../../components/sheets/useShowActions'
import { useShowSheet } from '../../components/sheets/useShowSheet'
import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { sortBy } from '../../domain/collections'
import { normalizeText } from '../../domain/text'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectIsFirstPullPending, selectRecords } from '../../redux/planning/planningSelectors'

type ChecklistRow = React.ComponentProps<typeof RowChecklist>

export default function Checklists(): React.ReactElement {
  const { t } = useTranslation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const openNewChecklist = useNewChecklist()
  const upcomingEvents = useUpcomingEvents()
  const entries = useAppSelector(selectCalendarEntries)
  const checklists = useAppSelector((state) => selectRecords(state, 'checklist'))
  const isDownloading = useAppSelector(selectIsFirstPullPending)
  const checklistsByEventId = new Map(checklists.map((checklist) => [checklist.eventId, checklist]))
  const upcomingIds = new Set(upcomingEvents.map(({ id }) => id))
  const eligibleEvents = upcomingEvents.filter(({ id }) => !checklistsByEventId.has(id))

  function listPackRows(): ChecklistRow[] {
    const rows = checklists
      .filter(({ eventId }) => eventId === null)
      .map((checklist) => ({
        checklist,
        leading: <TileIcon icon={ListChecks} size={46} />,
        title: checklist.title,
      }))
    return sortBy(rows, ({ title }) => normalizeText(title))
  }

  function listEventRows(events: readonly CalendarEntry[]): ChecklistRow[] {
    return events.flatMap((event) => {
      const checklist = checklistsByEventId.get(event.id)
      return checklist ? [{ checklist, leading: renderDate(event), title: event.title }] : []
    })
  }

  async function chooseEvent(): Promise<void> {
    const eventId = await showSheet<string>((close) => (
      <ModalSearchList
        getSearchText={({ title }) => title}
        items={eligibleEvents}
        onDismiss={close}
        renderRow={(event) => (
          <RowItem
            leading={renderDate(event)}
            onPress={() => close(event.id)}
            title={event.title}
          />
        )}
        title={t('checklists.create.chooseEvent')}
      />
    ))
    if (eventId) {
      await openNewChecklist(eventId)
    }
  }

  function chooseScope(): void {
    showActions(t('checklists.create.title'), [
      {
        ...t('checklists.create.scopes.pack', { returnObjects: true }),
        icon: Users,
        onPress: () => openNewChecklist(null),
      },
      {
        ...t('checklists.create.scopes.event', { returnObjects: true }),
        icon: CalendarIcon,
        isDisabled: eligibleEvents.length === 0,
        onPress: chooseEvent,
      },
    ])
  }

  const otherEntries = entries.filter(({ id }) => !upcomingIds.has(id))
  const groups = [
    { data: listPackRows(), key: 'pack', title: t('checklists.groups.pack') },
    {
      data: listEventRows(upcomingEvents),
      key: 'upcoming',
      title: t('checklists.groups.upcoming'),
    },
    {
      data: listEventRows(otherEntries).reverse(),
      key: 'past',
      title: t('checklists.groups.past'),
    },
  ]
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          icon={Plus}
          label={t('checklists.create.title')}
          onPress={chooseScope}
        />
      }
      title={t('checklists.title')}>
      <ListGrouped
        ListEmptyComponent={
          isDownloading ? (
            <StateNotDownloaded />
          ) : (
            <StateMessage
              icon={ListChecks}
              message={t('checklists.empty.message')}
              title={t('checklists.empty.title')}
            />
          )
        }
        groups={groups}
        keyExtractor={({ checklist }) => checklist.id}
        refreshControl={<PullToRefresh />}
        renderRow={(row) => <RowChecklist {...row} />}
      />
    </ScreenLayout>
  )
}

function renderDate(event: CalendarEntry): React.ReactElement {
  return <TileDate caption="shortMonth" date={event.startDate} tone={getEntryTone(event)} />
}
