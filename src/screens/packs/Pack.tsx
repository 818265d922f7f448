import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'

import SectionDens from '../../components/denOverview/SectionDens'
import ButtonIcon from '../../components/kit/ButtonIcon'
import CardRows from '../../components/kit/CardRows'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import PackOverview from '../../components/packOverview/PackOverview'
import { formatPackNumber } from '../../components/packs/formatPackName'
import RowRoster from '../../components/packs/RowRoster'
import RowSwitchPack from '../../components/packs/RowSwitchPack'
import StateNoPack from '../../components/packs/StateNoPack'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectCanSwitchPack } from '../../redux/planning/switcherSelectors'

export default function Pack(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const membership = useAppSelector(selectActiveMembership)
  const profile = useAppSelector(selectPackProfile)
  const canSwitchPack = useAppSelector(selectCanSwitchPack)
  return (
    <ScreenLayout
      actions={
        <ButtonIcon
          icon={Pencil}
          label={t('packs.editor.open')}
          onPress={() => navigation.navigate('PackEditor', { packId: membership?.pack.id ?? null })}
        />
      }
      hasHero={membership !== undefined}
      title={formatPackNumber(profile) || t('common.tabs.pack')}>
      {membership ? (
        <PackOverview key={membership.id} membership={membership} />
      ) : (
        <ScreenScroll>
          <CardRows>
            {canSwitchPack && <RowSwitchPack />}
            <RowRoster />
          </CardRows>
          <SectionDens />
          <StateNoPack />
        </ScreenScroll>
      )}
    </ScreenLayout>
  )
}
