import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { Membership } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { selectRecords } from '../../redux/planning/planningSelectors'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import ScreenHero from '../layout/ScreenHero'
import CardInvite from './CardInvite'
import TilePack from './TilePack'

type Props = { membership: Membership }

export default function HeroPack(props: Props): React.ReactElement {
  const { invite, pack } = props.membership
  const { t } = useTranslation()
  const adultCount = useAppSelector((state) => selectActiveMembers(state, pack.id).length)
  const scoutCount = useAppSelector((state) => selectRecords(state, 'scout').length)
  return (
    <ScreenHero
      card={invite && <CardInvite invite={invite} pack={pack} />}
      offlineMessage={t('members.offline')}>
      <Column gap={8} style={layoutStyles.center}>
        {pack.logoPath !== null && <TilePack logoPath={pack.logoPath} size={56} />}
        <AppText align="center" color="onHeaderMuted" variant="detail">
          {joinDetails(
            pack.name,
            adultCount > 0 && t('members.adultCount', { count: adultCount }),
            scoutCount > 0 && t('scouts.scoutCount', { count: scoutCount }),
          )}
        </AppText>
      </Column>
    </ScreenHero>
  )
}
