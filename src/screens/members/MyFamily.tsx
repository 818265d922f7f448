import type { StaticScreenProps } from '@react-navigation/native'
import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'

import RowFamilyChecklists from '../../components/checklists/RowFamilyChecklists'
import Card from '../../components/kit/Card'
import CardRows from '../../components/kit/CardRows'
import Row from '../../components/kit/Row'
import TextPair from '../../components/kit/TextPair'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import RowOwnDens from '../../components/members/RowOwnDens'
import RowOwnPhoneNumber from '../../components/members/RowOwnPhoneNumber'
import SectionHousehold from '../../components/members/SectionHousehold'
import TagMemberRole from '../../components/members/TagMemberRole'
import { useLeavePack } from '../../components/members/useLeavePack'
import CardExitAction from '../../components/packs/CardExitAction'
import { formatPackNumber } from '../../components/packs/formatPackName'
import ScreenPackMissing from '../../components/packs/ScreenPackMissing'
import TilePack from '../../components/packs/TilePack'
import { selectFamilyChecklists } from '../../redux/checklists/familyChecklistSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectMembership } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<{ packId: string }>

/** The user's own membership: dens, phone number, household and leaving. */
export default function MyFamily(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const confirmLeaving = useLeavePack()
  const membership = useAppSelector((state) => selectMembership(state, props.route.params.packId))
  const hasChecklists = useAppSelector((state) => selectFamilyChecklists(state).length > 0)
  if (!membership) {
    return <ScreenPackMissing />
  }
  const { pack, role } = membership
  const packCard = (
    <Card isRaised>
      <Row gap={12}>
        <TilePack logoPath={pack.logoPath} />
        <TextPair
          detail={pack.name}
          title={formatPackNumber(pack)}
          trailing={<TagMemberRole role={role} />}
        />
      </Row>
    </Card>
  )
  return (
    <ScreenLayout hasHero title={t('members.myFamily.title')}>
      <ScreenScroll>
        <ScreenHero card={packCard} offlineMessage={t('members.offline')} />
        <CardRows>
          <RowOwnDens membership={membership} />
          <RowOwnPhoneNumber membership={membership} />
          {hasChecklists && <RowFamilyChecklists />}
        </CardRows>
        <SectionHousehold membership={membership} />
        <CardExitAction
          icon={LogOut}
          onPress={() => confirmLeaving(pack)}
          title={t('members.actions.leave')}
        />
      </ScreenScroll>
    </ScreenLayout>
  )
}
