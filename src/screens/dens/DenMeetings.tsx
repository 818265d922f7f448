import type { StaticScreenProps } from '@react-navigation/native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import { useTranslation } from 'react-i18next'

import ButtonPlanYear from '../../components/dens/ButtonPlanYear'
import { formatDen } from '../../components/dens/denDisplay'
import { useToday } from '../../components/hooks/useToday'
import ListGrouped from '../../components/kit/ListGrouped'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import RowDenMeeting from '../../components/progress/RowDenMeeting'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { formatProgramYear } from '../../domain/dens/programYear'
import { isUpcomingMeeting } from '../../domain/meetings/meeting'
import { countUndatedAdventures } from '../../domain/progress/denYear'
import { joinDetails } from '../../domain/text'

type Props = StaticScreenProps<DenParams>

/** A den's meetings of one program year. */
export default function DenMeetings(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  const denYear = useDenYear(props.route.params)
  if (!denYear) {
    return <ScreenDenMissing />
  }
  const { den, lastDate, meetings, year } = denYear
  const groups = (['upcoming', 'past'] as const).map((key) => ({
    data: meetings.filter((meeting) => isUpcomingMeeting(meeting, today) === (key === 'upcoming')),
    key,
    title: t(`progress.meetings.${key}`),
  }))
  return (
    <ScreenLayout
      footer={
        lastDate >= today &&
        countUndatedAdventures(denYear) > 0 && <ButtonPlanYear denId={den.id} year={year} />
      }
      title={joinDetails(formatDen(den), formatProgramYear(year))}>
      <ListGrouped
        ListEmptyComponent={
          <StateMessage
            icon={CalendarIcon}
            message={t('progress.meetings.emptyMessage')}
            title={t('progress.meetings.emptyTitle')}
            tone="teal"
          />
        }
        groups={groups}
        keyExtractor={({ id }) => id}
        renderRow={(meeting) => <RowDenMeeting meeting={meeting} today={today} />}
      />
    </ScreenLayout>
  )
}
