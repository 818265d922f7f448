import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'

import { groupAwards } from '../../domain/awards/awardList'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { moveAwards } from '../../redux/awards/awardMoves'
import { selectPendingAwards } from '../../redux/awards/awardSelectors'
import { selectCarryOverTargets } from '../../redux/awards/awardTargets'
import { giveAwardsWithUndo } from '../../redux/awards/awardThunks'
import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectMeetingRoster } from '../../redux/scouts/scoutSelectors'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import Section from '../kit/Section'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import { useChooseAwardTarget } from './useChooseAwardTarget'

type Props = { absentScoutIds: readonly string[]; meeting: ResolvedMeeting }

/** Offers to check off the meeting's pending awards, or to move them to a later meeting. */
export default function SectionPendingAwards(props: Props): React.ReactElement | null {
  const { absentScoutIds, meeting } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const chooseTarget = useChooseAwardTarget(meeting.id)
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
  const presentAwards = awards.filter(({ scoutId }) => !absentScoutIds.includes(scoutId))

  return (
    <Section title={t('awards.title')}>
      <Card>
        <Row gap={12}>
          <TileIcon icon={Award} tone="warning" />
          <TextPair
            detail={joinDetails(names.join(', '), awards.length === 1 && awards[0]?.award)}
            title={t('awards.carryOver.title', { count: awards.length })}
          />
        </Row>
        {presentAwards.length > 0 && (
          <ButtonAction
            icon={Check}
            isCompact
            label={t('awards.carryOver.markGiven', { count: presentAwards.length })}
            onPress={() => dispatch(giveAwardsWithUndo(presentAwards))}
            variant="successTonal"
          />
        )}
        {preferredTarget ? (
          <ButtonAction
            isCompact
            label={t('awards.carryOver.move', {
              date: formatDate(preferredTarget.date, 'monthDay'),
              title: preferredTarget.title,
            })}
            onPress={() => dispatch(moveAwards(awards, meeting, preferredTarget))}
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
              onPress={() => navigation.navigate('MeetingCreate')}
              variant="tonal"
            />
          </>
        )}
        {targets.length > 1 && (
          <ButtonAction
            isCompact
            label={t('awards.carryOver.choose')}
            onPress={() => chooseTarget(awards)}
            variant="plain"
          />
        )}
      </Card>
    </Section>
  )
}
