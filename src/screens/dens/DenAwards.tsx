import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import HeroIllustrated from '../../components/brand/HeroIllustrated'
import { formatDen } from '../../components/dens/denDisplay'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonLink from '../../components/kit/ButtonLink'
import Section from '../../components/kit/Section'
import StateMessage from '../../components/kit/StateMessage'
import HeroDetail from '../../components/layout/HeroDetail'
import HeroTitle from '../../components/layout/HeroTitle'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardAdventureGroups from '../../components/progress/CardAdventureGroups'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { useAwardSummary } from '../../components/progress/useAwardSummary'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'
import { useReviewUnearnedAwards } from '../../components/progress/useReviewUnearnedAwards'
import { useScheduleAwards } from '../../components/progress/useScheduleAwards'
import { groupBy } from '../../domain/collections'
import { sortMeetings } from '../../domain/meetings/meeting'
import {
  listDueAwards,
  listPendingAwards,
  listUnearnedAwards,
} from '../../domain/progress/completions'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useShallowSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'

type Props = StaticScreenProps<DenParams>

/** A den's awards that are not handed out, by meeting. */
export default function DenAwards(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const reviewUnearnedAwards = useReviewUnearnedAwards()
  const scheduleAwards = useScheduleAwards()
  const denYear = useDenYear(props.route.params)
  const scouts = denYear?.scouts ?? []
  const summary = useAwardSummary(scouts)
  const awardsByMeetingId = groupBy(listPendingAwards(scouts), ({ award }) => award.meetingId)
  const meetings = useShallowSelector((state) =>
    sortMeetings([...awardsByMeetingId.keys()].flatMap((id) => selectMeeting(state, id) ?? [])),
  )
  if (!denYear) {
    return <ScreenDenMissing />
  }
  const dueAwards = listDueAwards(scouts)
  const unearnedAwards = listUnearnedAwards(scouts)
  return (
    <ScreenLayout hasHero>
      <ScreenScroll>
        <HeroIllustrated illustration="medal">
          <HeroTitle title={t('progress.awards.title')} />
          <HeroDetail icon={PawPrint} text={joinDetails(formatDen(denYear.den), summary?.title)} />
        </HeroIllustrated>
        {unearnedAwards.length > 0 && (
          <Section
            action={
              <ButtonLink
                label={t('progress.awards.review')}
                onPress={() => reviewUnearnedAwards(unearnedAwards)}
              />
            }
            title={t('progress.awards.unearned', { count: unearnedAwards.length })}
            variant="overline">
            <CardAdventureGroups entries={unearnedAwards} />
          </Section>
        )}
        {dueAwards.length > 0 && (
          <Section
            title={t('progress.awards.unlisted', { count: dueAwards.length })}
            variant="overline">
            <CardAdventureGroups entries={dueAwards} />
            <ButtonAction
              label={t('progress.awards.choose')}
              onPress={() => scheduleAwards(denYear, dueAwards)}
            />
          </Section>
        )}
        {meetings.map(({ date, id, title }) => (
          <Section
            action={
              <ButtonLink
                label={t('progress.awards.openMeeting')}
                onPress={() =>
                  navigation.navigate('MeetingEditor', { meetingId: id, initialTab: 'awards' })
                }
              />
            }
            key={id}
            title={joinDetails(title, formatDate(date, 'monthDay'))}
            variant="overline">
            <CardAdventureGroups entries={awardsByMeetingId.get(id) ?? []} />
          </Section>
        ))}
        {unearnedAwards.length + dueAwards.length + meetings.length === 0 && (
          <StateMessage
            icon={Award}
            message={t('progress.awards.emptyMessage')}
            title={t('progress.awards.emptyTitle')}
            tone="purple"
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
