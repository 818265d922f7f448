import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countAttendees } from '../../domain/progress/attendance'
import { listMeetingAdventures } from '../../domain/progress/denMeetings'
import { needsWrapUp } from '../../domain/progress/wrapUp'
import { joinDetails } from '../../domain/text'
import type { LocalDate } from '../../domain/time/localTime'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectTables } from '../../redux/planning/planningSelectors'
import { selectProgressSource } from '../../redux/progress/progressSelectors'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileDate from '../kit/TileDate'

type Props = { meeting: ResolvedMeeting; today: LocalDate }

/** Opens the wrap-up of a past meeting, and the plan of any other. */
export default function RowDenMeeting(props: Props): React.ReactElement {
  const { meeting, today } = props
  const { event, expectedScoutIds } = meeting
  const { t } = useTranslation()
  const navigation = useNavigation()
  const adventures = useShallowSelector((state) =>
    listMeetingAdventures(selectTables(state), meeting),
  )
  const isOpen = useAppSelector((state) => needsWrapUp(selectProgressSource(state), meeting, today))
  const total = expectedScoutIds.length
  const value = countAttendees(meeting)
  const routeName = isOpen || meeting.isWrappedUp ? 'MeetingSummary' : 'MeetingEditor'
  const adventureNames = adventures.map(({ name }) => name).join(', ')
  // A built-in plan's title starts with its adventure, which the detail line already names.
  const title = adventureNames ? meeting.title.replace(`${adventureNames}: `, '') : meeting.title
  return (
    <RowItem
      detail={joinDetails(
        event?.canceledAt && t('meetings.status.canceled'),
        adventureNames,
        total > 0 && t('progress.wrapUp.cameCount', { total, value }),
      )}
      leading={
        <TileDate
          caption="shortMonth"
          date={meeting.date}
          tone={event?.canceledAt ? 'neutral' : 'teal'}
        />
      }
      onPress={() => navigation.navigate(routeName, { meetingId: meeting.id })}
      title={title}
      trailing={isOpen ? <Tag label={t('progress.meetings.wrapUp')} tone="warning" /> : undefined}
    />
  )
}
