import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import { useTranslation } from 'react-i18next'

import { groupAwards } from '../../domain/awards/awardList'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { selectCarryOverTargets, selectPendingAwards } from '../../redux/awards/awardSelectors'
import { carryOverAwards } from '../../redux/awards/awardThunks'
import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectMeetingRoster } from '../../redux/scouts/scoutSelectors'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import { useShowActions } from '../sheets/useShowActions'

type Props = { meeting: ResolvedMeeting }

/** Offers to move the awards that were not given to a later meeting. */
export default function CardCarryOver(props: Props): React.ReactElement | null {
  const { meeting } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const today = useToday()
  const scouts = useAppSelector((state) => selectMeetingRoster(state, meeting.id))
  const awards = useShallowSelector((state) => selectPendingAwards(state, meeting.id))
  const targets = useShallowSelector((state) => selectCarryOverTargets(state, meeting, today))
  const [preferredTarget] = targets
  if (awards.length === 0) {
    return null
  }
  const names = groupAwards(awards, scouts).flatMap(({ recipients }) =>
    recipients.map(({ scout }) => formatScoutName(scout)),
  )

  function showTargets(): void {
    const actions = targets.map((target) => ({
      detail: formatDate(target.date),
      icon: CalendarIcon,
      label: target.title,
      onPress: () => dispatch(carryOverAwards(meeting, target)),
    }))
    showActions(t('awards.carryOver.chooseTitle'), actions)
  }

  return (
    <Card>
      <Row gap={12}>
        <TileIcon icon={Award} tone="warning" />
        <TextPair
          detail={joinDetails(names.join(', '), awards.length === 1 && awards[0]?.award)}
          title={t('awards.carryOver.title', { count: awards.length })}
        />
      </Row>
      {preferredTarget ? (
        <ButtonAction
          isCompact
          label={t('awards.carryOver.move', { title: preferredTarget.title })}
          onPress={() => dispatch(carryOverAwards(meeting, preferredTarget))}
          variant="tonal"
        />
      ) : (
        <>
          <AppText color="textMuted" variant="detail">
            {t('awards.carryOver.noTarget', { count: awards.length })}
          </AppText>
          <ButtonAction
            isCompact
            label={t('awards.carryOver.plan')}
            onPress={() => navigation.navigate('TemplatePicker')}
            variant="tonal"
          />
        </>
      )}
      {targets.length > 1 && (
        <ButtonAction
          isCompact
          label={t('awards.carryOver.choose')}
          onPress={showTargets}
          variant="plain"
        />
      )}
    </Card>
  )
}
