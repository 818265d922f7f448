import { useNavigation } from '@react-navigation/native'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useFormatDens } from '../dens/useFormatDens'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import Section from '../kit/Section'
import CardDenMeeting from '../preparation/CardDenMeeting'

type Props = { denId: string; meeting: ResolvedMeeting | undefined }

/** It shows no adventure, because Home must not load the built-in content. */
export default function SectionOwnDen(props: Props): React.ReactElement {
  const { denId, meeting } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  return (
    <Section
      action={
        <ButtonLink
          label={t('home.ownDen.open')}
          onPress={() => navigation.navigate('DenDetail', { denId })}
        />
      }
      title={t('home.ownDen.title', { den: formatDens([denId]) })}>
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
