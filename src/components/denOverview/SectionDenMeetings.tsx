import { useNavigation } from '@react-navigation/native'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'

import { isUpcomingMeeting } from '../../domain/meetings/meeting'
import { RANK_ADVENTURE_COUNT } from '../../domain/progress/advancements'
import { countUndatedAdventures, type DenYear } from '../../domain/progress/denYear'
import { useAppSelector } from '../../redux/hooks'
import { selectDisplacedMeeting } from '../../redux/yearPlan/displacedMeetingSelectors'
import ButtonPlanYear from '../dens/ButtonPlanYear'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import CardDenMeeting from '../preparation/CardDenMeeting'
import BannerDisplacedPlan from '../yearPlan/BannerDisplacedPlan'

type Props = { denYear: DenYear }

/** The den's next meeting, or for a year that is over, a link to its meetings. */
export default function SectionDenMeetings(props: Props): React.ReactElement {
  const { den, doneCount, lastDate, meetings, rank, year } = props.denYear
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const nextMeeting = meetings.find(
    (meeting) => isUpcomingMeeting(meeting, today) && !meeting.event?.canceledAt,
  )
  const undatedCount = countUndatedAdventures(props.denYear)
  const hasDisplacedPlan = useAppSelector(
    (state) => selectDisplacedMeeting(state, den.id, today) !== undefined,
  )

  function openMeetings(): void {
    navigation.navigate('DenMeetings', { denId: den.id, year })
  }

  function formatPrompt(): string {
    if (doneCount === RANK_ADVENTURE_COUNT) {
      return t('progress.meetings.electivesMessage')
    }
    return t(rank ? 'progress.meetings.planMessage' : 'progress.meetings.emptyMessage')
  }

  if (lastDate < today) {
    return (
      <CardRows>
        <RowItem
          leading={<TileIcon icon={CalendarIcon} tone="teal" />}
          onPress={openMeetings}
          title={t('progress.meetings.count', { count: meetings.length })}
        />
      </CardRows>
    )
  }
  return (
    <Section
      action={
        meetings.length > 0 && (
          <ButtonLink label={t('progress.meetings.wholeYear')} onPress={openMeetings} />
        )
      }
      title={t('progress.meetings.next')}>
      <BannerDisplacedPlan denId={den.id} />
      {nextMeeting ? (
        <CardDenMeeting meeting={nextMeeting} />
      ) : (
        <CardPrompt
          icon={CalendarIcon}
          message={formatPrompt()}
          title={t(
            meetings.length > 0
              ? 'progress.meetings.noMorePlanned'
              : 'progress.meetings.nothingPlanned',
          )}>
          {rank && <ButtonPlanYear denId={den.id} isCompact year={year} />}
          <ButtonAction
            flexGrow
            isCompact
            label={t('progress.meetings.planOne')}
            onPress={() => navigation.navigate('MeetingCreate', { denId: den.id })}
            variant="tonal"
          />
        </CardPrompt>
      )}
      {nextMeeting && undatedCount > 0 && !hasDisplacedPlan && (
        <CardRows>
          <RowItem
            detail={t('progress.meetings.undated', { count: undatedCount })}
            leading={<TileIcon icon={CalendarPlus} tone="warning" />}
            onPress={() => navigation.navigate('YearPlanner', { denId: den.id, year })}
            title={t('progress.meetings.planRest')}
          />
        </CardRows>
      )}
    </Section>
  )
}
