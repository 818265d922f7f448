import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectMeetingToWrapUp } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useFormatDens } from '../dens/useFormatDens'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import CardDenMeeting from '../preparation/CardDenMeeting'
import RowWrapUp from '../progress/RowWrapUp'
import BannerDisplacedPlan from '../yearPlan/BannerDisplacedPlan'
import CardNoDenMeeting from './CardNoDenMeeting'
import type { OwnDen } from './useHomeMeetings'

/** `partnerDenId` is a den whose section, above this one, shows the meetings that they share. */
type Props = OwnDen & { partnerDenId: string | undefined }

/** It shows no adventure, because Home must not load the built-in content. */
export default function SectionOwnDen(props: Props): React.ReactElement {
  const { denId, meeting, partnerDenId } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const today = useToday()
  const heldMeeting = useAppSelector((state) => selectMeetingToWrapUp(state, denId, today))
  const isHeldMeetingShared = heldMeeting?.event?.denIds.some((id) => id === partnerDenId)
  return (
    <Section
      action={
        <ButtonLink
          label={t('home.ownDen.open')}
          onPress={() => navigation.navigate('DenDetail', { denId })}
        />
      }
      title={t('home.ownDen.title', { den: formatDens([denId]) })}>
      {heldMeeting && !isHeldMeetingShared && (
        <CardRows>
          <RowWrapUp meeting={heldMeeting} />
        </CardRows>
      )}
      <BannerDisplacedPlan denId={denId} excludedDenId={partnerDenId} />
      {partnerDenId && (
        <AppText color="textMuted">
          {t('home.ownDen.meetsWith', { den: formatDens([partnerDenId]) })}
        </AppText>
      )}
      {!partnerDenId &&
        (meeting ? <CardDenMeeting meeting={meeting} /> : <CardNoDenMeeting denId={denId} />)}
    </Section>
  )
}
