import Link from 'lucide-react-native/icons/link'
import { useTranslation } from 'react-i18next'

import type { UnregisteredHousehold } from '../../domain/members/households'
import type { Membership } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembers } from '../../redux/members/memberSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import CardFamilyCode from '../members/CardFamilyCode'
import { useChooseMember } from '../members/useChooseMember'
import { useHouseholdRequests } from './useHouseholdRequests'
import { useShareWithHousehold } from './useShareWithHousehold'

type Props = { household: UnregisteredHousehold; membership: Membership; onLinked: () => void }

/** The two ways in which a family without the app gets its first member. */
export default function SectionHouseholdInvitation(props: Props): React.ReactElement {
  const { household, membership, onLinked } = props
  const packId = membership.pack.id
  const { t } = useTranslation()
  const chooseMember = useChooseMember(packId)
  const shareWithHousehold = useShareWithHousehold(membership)
  const { confirmLink } = useHouseholdRequests(packId)
  const members = useAppSelector((state) => selectActiveMembers(state, packId))
  const isOffline = useAppSelector(selectIsOffline)

  async function linkMember(): Promise<void> {
    const member = await chooseMember(t('households.invitation.chooseMember'), members)
    if (member && (await confirmLink(household, member))) {
      onLinked()
    }
  }

  return (
    <Section title={t('households.invitation.title')}>
      <CardFamilyCode
        code={household.profile.familyCode}
        label={t('households.invitation.code')}
        message={t('households.invitation.purpose')}
        onShare={() => shareWithHousehold('invitation', household.profile)}
        shareLabel={t('households.invitation.share')}
      />
      <CardRows>
        <RowItem
          detail={t('households.invitation.linkDetail')}
          isDisabled={isOffline}
          leading={<TileIcon icon={Link} tone="teal" />}
          onPress={linkMember}
          title={t('households.invitation.link')}
        />
      </CardRows>
    </Section>
  )
}
