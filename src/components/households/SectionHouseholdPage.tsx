import Globe from 'lucide-react-native/icons/globe'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import type { UnregisteredHousehold } from '../../domain/members/households'
import type { Membership } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { replaceHouseholdPage } from '../../redux/households/householdThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useOpenUrl } from '../hooks/useOpenUrl'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Card from '../kit/Card'
import CardPrompt from '../kit/CardPrompt'
import Row from '../kit/Row'
import Section from '../kit/Section'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import { useHouseholdRequests } from './useHouseholdRequests'
import { useShareWithHousehold } from './useShareWithHousehold'

type Props = { household: UnregisteredHousehold; membership: Membership }

export default function SectionHouseholdPage(props: Props): React.ReactElement {
  const { household, membership } = props
  const { pageUrl } = household.profile
  const packId = membership.pack.id
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const openUrl = useOpenUrl()
  const shareWithHousehold = useShareWithHousehold(membership)
  const { confirmPageReplacement, confirmPageRevocation } = useHouseholdRequests(packId)
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)

  if (pageUrl === null) {
    return (
      <Section title={t('households.page.title')}>
        <CardPrompt
          icon={Link2Off}
          message={t('households.page.offMessage')}
          title={t('households.page.offTitle')}>
          <ButtonAction
            flexGrow
            isCompact
            isDisabled={isOffline}
            isLoading={isPending}
            label={t('households.page.turnOn')}
            onPress={() =>
              runRequest(() =>
                dispatch(replaceHouseholdPage({ householdId: household.id, packId })),
              )
            }
            variant="tonal"
          />
        </CardPrompt>
        <BannerError message={errorMessage} />
      </Section>
    )
  }
  return (
    <Section
      action={
        <ButtonLink
          label={t('households.page.open')}
          onPress={() => openUrl(pageUrl, t('households.page.openFailed'))}
        />
      }
      title={t('households.page.title')}>
      <Card>
        <Row gap={12}>
          <TileIcon icon={Globe} size={46} />
          <TextPair detail={t('households.page.onMessage')} title={t('households.page.onTitle')} />
        </Row>
        <ButtonAction
          icon={Share}
          isCompact
          label={t('households.page.share')}
          onPress={() => shareWithHousehold('page', household.profile)}
        />
        <Row flexWrap>
          <ButtonAction
            flexGrow
            isCompact
            isDisabled={isOffline}
            label={t('households.page.replace')}
            onPress={() => confirmPageReplacement(household)}
            variant="neutral"
          />
          <ButtonAction
            flexGrow
            isCompact
            isDisabled={isOffline}
            label={t('households.page.turnOff')}
            onPress={() => confirmPageRevocation(household)}
            variant="neutral"
          />
        </Row>
      </Card>
    </Section>
  )
}
