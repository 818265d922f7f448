import { useNavigation } from '@react-navigation/native'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectMeetingToWrapUp } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useFormatDens } from '../dens/useFormatDens'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import CardDenMeeting from '../preparation/CardDenMeeting'
import RowWrapUp from '../progress/RowWrapUp'
import BannerDisplacedPlan from '../yearPlan/BannerDisplacedPlan'

type Props = { denId: string; meeting: ResolvedMeeting | undefined }

/** It shows no adventure, because Home must not load the built-in content. */
export default function SectionOwnDen(props: Props): React.ReactElement {
  const { denId, meeting } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const today = useToday()
  const heldMeeting = useAppSelector((state) => selectMeetingToWrapUp(state, denId, today))
  return (
    <Section
      action={
        <ButtonLink
          label={t('home.ownDen.open')}
          onPress={() => navigation.navigate('DenDetail', { denId })}
        />
      }
      title={t('home.ownDen.title', { den: formatDens([denId]) })}>
      {heldMeeting && (
        <CardRows>
          <RowWrapUp meeting={heldMeeting} />
        </CardRows>
      )}
      <BannerDisplacedPlan denId={denId} />
      {meeting ? (
        <CardDenMeeting meeting={meeting} />
      ) : (
        <CardPrompt
          icon={CalendarRange}
          message={t('home.ownDen.emptyDetail')}
          title={t('home.ownDen.emptyTitle')}>
          <ButtonAction
            flexGrow
            isCompact
            label={t('home.noMeeting.planYear')}
            onPress={() => navigation.navigate('YearPlanner', { denId })}
            variant="accent"
          />
          <ButtonAction
            flexGrow
            isCompact
            label={t('home.noMeeting.action')}
            onPress={() => navigation.navigate('MeetingCreate', { denId })}
            variant="tonal"
          />
        </CardPrompt>
      )}
    </Section>
  )
}
